import { FailureError, failureOf } from '../../contract/failure';
import { keyOf } from '../../contract/library';
import { type SyncRequest, syncRequestSchema } from '../../contract/sync';
import { standInSources } from '../../dev/functions/standInSources';
import type { StandIn } from '../../dev/standIn/standIn';
import type { Clock } from '../../functions/src/clock';
import { createHttp, type HttpFactory } from '../../functions/src/sources/http';
import { createLibraryReader } from '../../functions/src/sources/trakt/libraryReader';
import { createLibraryWriter } from '../../functions/src/sources/trakt/libraryWriter';
import { createTraktUserApi } from '../../functions/src/sources/trakt/userApi';
import type {
  LibraryCopy,
  StoredRow,
  SyncState,
} from '../../functions/src/sync/libraryCopy';
import { receiveChanges } from '../../functions/src/sync/receiveChanges';
import { runSync } from '../../functions/src/sync/runSync';
import type { RevisionRange } from '../../src/api/resources/libraryRows';

const { trakt: config } = standInSources('http://127.0.0.1');

/** The real sync steps and Trakt client, with Firestore in memory and no sockets. */
export function createSimulatedServer(
  standIn: StandIn,
  token: string,
  clock: Clock,
) {
  const rows = new Map<string, StoredRow>();
  let state: SyncState = {
    revision: 1,
    stamps: {},
    unsureAt: {},
    inDoubt: [],
    relistings: [],
  };
  let savesUntilDeath = Infinity;
  let isLocked = false;

  function surviveSave() {
    savesUntilDeath -= 1;
    if (savesUntilDeath === 0) {
      throw new Error('The function died');
    }
  }

  const copy: LibraryCopy = {
    findRows: async addresses =>
      addresses.flatMap(address => rows.get(keyOf(address)) ?? []),
    readShelf: async shelf =>
      [...rows.values()].filter(row => row.shelf === shelf),
    async saveRows(changed) {
      surviveSave();
      changed.forEach(row => rows.set(keyOf(row), row));
    },
    async saveState(changed) {
      surviveSave();
      state = changed;
    },
  };

  const env = { fetch: async (request: Request) => standIn.app.fetch(request) };
  const http: HttpFactory = defaults => createHttp({ ...defaults, env });
  const accessToken = async () => token;
  const access = {
    accessToken,
    renewedAccessToken: accessToken,
    lastWriteAt: 0,
  };
  const api = createTraktUserApi(config, http, access, clock);
  const reader = createLibraryReader(api, config);
  const writer = createLibraryWriter(api);

  return {
    isBusy: () => isLocked,
    dieAtSave(count: number) {
      savesUntilDeath = count;
    },
    rowsIn: ({ after, upTo }: RevisionRange) =>
      [...rows.values()].filter(
        ({ revision }) => revision > after && revision <= upTo,
      ),
    async syncAccount(request: SyncRequest) {
      if (isLocked) {
        throw new FailureError('busy');
      }
      isLocked = true;
      try {
        const changes = receiveChanges(
          syncRequestSchema.parse(request),
          clock.now(),
        );
        return await runSync({ reader, writer, copy, clock, state }, changes);
      } catch (error) {
        throw new FailureError(failureOf(error).reason);
      } finally {
        isLocked = false;
      }
    },
  };
}

export type SimulatedServer = ReturnType<typeof createSimulatedServer>;
