import { FailureError } from '../../contract/failure';
import type { SyncRequest } from '../../contract/sync';
import { createLibraryActions } from '../../src/runtime/library/libraryActions';
import { createSyncEngine } from '../../src/runtime/sync/syncEngine';
import type { Clock } from '../../src/services/clock';
import { createTapCounter, installationId } from '../../src/store/installation';
import { createSavedState } from '../../src/store/savedState';
import { createStores } from '../../src/store/stores';
import { MemoryStorage } from '../fakes/memoryStorage';
import type { SimulatedServer } from './server';

export const MISHAPS = ['dropRequest', 'loseReply', 'delayReply'] as const;

/** The real stores, actions and sync engine, on a network that can misbehave. */
export class SimulatedPhone {
  /** What happens to this phone's next calls, one each. */
  mishaps: (typeof MISHAPS)[number][] = [];
  app: ReturnType<SimulatedPhone['start']>;
  private readonly storage = new MemoryStorage();

  constructor(
    private readonly server: SimulatedServer,
    private readonly clock: Clock,
  ) {
    createSavedState(this.storage).session.setState({
      account: { uid: 'user', username: 'user' },
    });
    this.app = this.start();
  }

  restart() {
    const { isOnline } = this.app.stores.network.getState();
    this.app.kill();
    this.app = this.start();
    this.setOnline(isOnline);
  }

  setOnline(isOnline: boolean) {
    this.app.stores.network.setState({ isOnline });
    this.app.library.retryPassingFailures();
    this.app.sync.refresh();
  }

  private async send(request: SyncRequest) {
    const mishap = this.mishaps.shift();
    if (mishap === 'dropRequest') {
      throw new FailureError('unreachable');
    }
    const reply = await this.server.syncAccount(request);
    if (mishap === 'loseReply') {
      throw new FailureError('unreachable');
    }
    if (mishap === 'delayReply') {
      await new Promise<void>(resolve => this.clock.after(0, resolve));
    }
    return reply;
  }

  private start() {
    const { storage, clock, server } = this;
    const stores = createStores(storage);
    let isAlive = true;
    const api = {
      // A killed process never hears the reply that it was waiting for.
      call: (_name, request) =>
        this.send(request).finally(() => isAlive || new Promise(() => {})),
      libraryRows: {
        count: async range => server.rowsIn(range).length,
        read: async (range, onPage) => onPage(server.rowsIn(range)),
      },
    };
    const tools = {
      api,
      stores,
      clock,
      installationId: installationId(storage),
    };
    const sync = createSyncEngine(tools, () => {
      throw new Error('Nothing in a simulation should unlink the account');
    });
    const stopSync = sync.start();
    return {
      stores,
      sync,
      library: createLibraryActions(
        stores,
        clock,
        createTapCounter(storage, clock.now()),
      ),
      kill() {
        isAlive = false;
        stopSync();
      },
    };
  }
}
