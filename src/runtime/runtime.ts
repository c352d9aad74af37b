import type { QueryClient } from '@tanstack/react-query';
import type { Profile } from '../../contract/account';
import { type Api, createApi } from '../api/api';
import type { Stop } from '../services/clock';
import type { Services } from '../services/services';
import { createCatalogueCache } from '../store/catalogueCache';
import { createTapCounter, installationId } from '../store/installation';
import { createStores, type Stores } from '../store/stores';
import { stopAll, watch } from '../store/watch';
import { type AccountActions, createAccountActions } from './account/account';
import { followAccount } from './account/followAccount';
import {
  type Catalogue,
  createCatalogue,
  createQueryClient,
} from './catalogue/catalogue';
import {
  createLibraryActions,
  type LibraryActions,
} from './library/libraryActions';
import { createProActions, type ProActions } from './pro/pro';
import { keepPushTokenRegistered } from './reminders/pushToken';
import { createReminders, type Reminders } from './reminders/reminders';
import { createLocalisation, type Localisation } from './settings/localisation';
import {
  createSettingsActions,
  type SettingsActions,
} from './settings/settings';
import { createSyncEngine, type SyncEngine } from './sync/syncEngine';

/**
 * The app without its screens. There is one per process, outside React, because
 * background refresh works on the same queue while nothing is rendered.
 */
export interface Runtime {
  services: Services;
  stores: Stores;
  api: Api;
  queryClient: QueryClient;
  localisation: Localisation;
  catalogue: Catalogue;
  account: AccountActions;
  library: LibraryActions;
  sync: SyncEngine;
  settings: SettingsActions;
  reminders: Reminders;
  pro: ProActions;
  /** Sends the queue, retries what may now succeed, and fetches what is new. */
  refreshLibrary(): Promise<void>;
  stop: Stop;
}

export function startRuntime(services: Services): Runtime {
  const { storage, clock, device, connectivity, push } = services;
  const stores = createStores(storage);
  const api = createApi(
    services.firebase,
    () => stores.network.getState().isOnline,
  );
  const queryClient = createQueryClient();
  const localisation = createLocalisation(stores, device);
  const cache = createCatalogueCache(services.cacheStorage);
  const catalogue = createCatalogue(api.call, cache, clock);
  const nextTap = createTapCounter(storage, clock.now());
  const library = createLibraryActions(stores, clock, nextTap);
  const settings = createSettingsActions(stores, api);
  const pro = createProActions(stores, api, services);
  const reminders = createReminders({ ...services, stores, api, localisation });
  const account = createAccountActions(stores, api, () => {
    pro.verify();
    catchUp();
  });
  const sync = createSyncEngine(
    { api, stores, clock, installationId: installationId(storage) },
    account.loseLink,
  );

  async function refreshLibrary(): Promise<void> {
    // New changes go first, so that one which keeps failing cannot drag them down.
    await sync.idle();
    library.retryPassingFailures();
    await sync.refresh();
  }

  /** Runs at launch, on reconnecting, in the foreground and in the background. */
  async function catchUp(): Promise<void> {
    localisation.update();
    await connectivity.recheck();
    queryClient.refetchQueries(
      { type: 'active', stale: true },
      { cancelRefetch: false },
    );
    settings.sendUnsent();
    await Promise.all([
      refreshLibrary().then(reminders.refresh),
      reminders.refresh(),
      pro.verifyIfDue(),
    ]);
  }

  function onConnectivity(isOnline: boolean): void {
    const hasReconnected = isOnline && !stores.network.getState().isOnline;
    stores.network.setState({ isOnline });
    if (hasReconnected) {
      catchUp();
    }
  }

  function onProfile(profile: Profile | null): void {
    if (profile?.linked) {
      settings.adopt(profile.settings ?? {});
      sync.notice(profile.revision);
    } else if (profile) {
      // Unlinked from another phone, which a sync confirms and acts on.
      sync.refresh();
    }
  }

  const stop = stopAll(
    stores.preferences.subscribe(localisation.update),
    watch(stores.remote, state => state.profile, onProfile),
    sync.start(),
    reminders.start(),
    followAccount(stores, api),
    keepPushTokenRegistered(stores, api, push),
    connectivity.watch(onConnectivity),
    device.onForeground(catchUp),
    () => queryClient.clear(),
  );
  services.background.register(catchUp);
  catchUp();

  return {
    services,
    stores,
    api,
    queryClient,
    localisation,
    catalogue,
    account,
    library,
    sync,
    settings,
    reminders,
    pro,
    refreshLibrary,
    stop,
  };
}
