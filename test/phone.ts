import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import type { MovieSummary } from '../contract/movie';
import type { Coordinates } from '../contract/showtimes';
import { TEST_PORTS } from '../dev/addresses';
import { connectToEmulators } from '../dev/services/emulatedFirebase';
import { createFakeBilling } from '../dev/services/fakeBilling';
import { createSwitchedConnectivity } from '../dev/services/switchedConnectivity';
import { overlayShelf } from '../src/modules/library/overlay';
import { everythingOn } from '../src/modules/library/shelves';
import { type Runtime, startRuntime } from '../src/runtime/runtime';
import type { Services } from '../src/services/services';
import { afterTest } from './cleanUp';
import { eventually } from './eventually';
import { FakeDevice } from './fakes/fakeDevice';
import { createFakePush } from './fakes/fakePush';
import { HastyClock } from './fakes/hastyClock';
import { MemoryStorage } from './fakes/memoryStorage';
import { createTraktAccount, signInAs, STAND_IN_URL } from './standIn';

// On a busy machine a stream to the emulator can drop. Firestore warns, then reconnects.
setLogLevel('error');

/** A phone with the app on it. Its storage, sign-in and notifications outlast a restart. */
export class Phone {
  firebase = connectToEmulators(TEST_PORTS, inMemoryPersistence, randomUUID());
  storage = new MemoryStorage();
  cacheStorage = new MemoryStorage();
  clock = new HastyClock();
  device = new FakeDevice();
  connectivity = createSwitchedConnectivity();
  push = createFakePush(this);
  billing = createFakeBilling(STAND_IN_URL, new MemoryStorage());
  /** Null is a denied location permission. */
  position: Coordinates | null = null;
  location = { locate: async () => this.position };
  background: Services['background'] = {
    register: task => (this.refreshInBackground = task),
  };
  AdBanner: Services['AdBanner'] = () => null;
  WebView: Services['WebView'] = () => null;

  app!: Runtime;
  refreshInBackground!: () => Promise<void>;

  constructor() {
    afterTest(() => {
      this.app?.stop();
      return deleteApp(this.firebase.auth.app);
    });
  }

  /** Starts the app, closing it first if it is running. */
  launch() {
    this.app?.stop();
    this.app = startRuntime({ ...this });
    return this;
  }

  get uid() {
    return this.firebase.auth.currentUser!.uid;
  }

  get session() {
    return this.app.stores.session.getState();
  }

  get queue() {
    return everythingOn(this.app.stores.queue.getState().shelves);
  }

  /** Goes through Trakt's sign-in page, and returns what its redirect carries. */
  async signIn(username: string) {
    const { signInUrl } = await this.app.api.call('beginLink', null);
    const { searchParams } = new URL(await signInAs(username, signInUrl));
    return {
      code: searchParams.get('code')!,
      state: searchParams.get('state')!,
    };
  }

  /** Links an account and waits for its library. */
  async link({ username }: { username: string }) {
    await this.app.account.link(await this.signIn(username));
    await this.refreshInBackground();
    return this;
  }

  shelf(name: string) {
    const { library, queue } = this.app.stores;
    return overlayShelf(
      library.getState().shelves.get(name),
      queue.getState().shelves.get(name),
    );
  }

  find(shelf: string, movie: MovieSummary) {
    return this.app.library.find({ shelf, id: movie.id });
  }

  /** Such as `8 synced`. */
  rating(movie: MovieSummary) {
    const shown = this.find('ratings', movie);
    return shown?.entry.kind === 'rating'
      ? `${shown.entry.score} ${shown.syncState}`
      : 'unrated';
  }

  untilAllSent() {
    return eventually(() => expect(this.queue).toHaveLength(0));
  }
}

/** A new Trakt account, and a running phone that is linked to it. */
export async function linkedPhone(
  ...options: Parameters<typeof createTraktAccount>
) {
  const trakt = await createTraktAccount(...options);
  return { trakt, phone: await new Phone().launch().link(trakt) };
}

export async function proPhone() {
  const phone = new Phone().launch();
  await phone.app.pro.buy();
  return phone;
}
