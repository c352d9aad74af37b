import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { accountSchema } from '../../contract/account';
import { checkInSchema } from '../../contract/checkIn';
import { entitlementSchema, receiptSchema } from '../../contract/entitlement';
import { releasesByFilmSchema } from '../../contract/releases';
import { DEFAULT_SETTINGS, settingsSchema } from '../../contract/settings';
import type { Storage } from '../services/storage';
import { createSavedStore } from './savedStore';

const sessionSchema = z.object({
  account: accountSchema.nullable(),
  /** The link ended without the user asking, and they have not been told. */
  linkWasLost: z.boolean(),
});

const preferencesSchema = z.object({
  settings: settingsSchema,
  /** Changed here, and not yet known to be in Firestore. */
  unsent: settingsSchema.partial(),
});

const proSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  receipt: receiptSchema.nullable(),
  /** False while the store may yet say that Pro is owned, as after a reinstall. */
  hasAskedStore: z.boolean(),
});

const releaseDatesSchema = z.object({
  country: z.string(),
  films: releasesByFilmSchema,
  /** When all the films were last brought up to date, by the server's clock. */
  checkedAt: z.number(),
  /** The same moment by this phone's clock. */
  refreshedAt: z.number(),
});

const notificationsSchema = z.object({
  hasAsked: z.boolean(),
  isPermitted: z.boolean(),
});

const checkInStateSchema = z.object({ current: checkInSchema.nullable() });

const searchesSchema = z.object({ recent: z.array(z.string()) });

export interface SavedState {
  session: StoreApi<z.infer<typeof sessionSchema>>;
  preferences: StoreApi<z.infer<typeof preferencesSchema>>;
  pro: StoreApi<z.infer<typeof proSchema>>;
  releaseDates: StoreApi<z.infer<typeof releaseDatesSchema>>;
  notifications: StoreApi<z.infer<typeof notificationsSchema>>;
  checkIn: StoreApi<z.infer<typeof checkInStateSchema>>;
  searches: StoreApi<z.infer<typeof searchesSchema>>;
}

export const NO_RELEASE_DATES: z.infer<typeof releaseDatesSchema> = {
  country: '',
  films: {},
  checkedAt: 0,
  refreshedAt: 0,
};

/** The phone's small saved stores, each with its value on a fresh install. */
export function createSavedState(storage: Storage): SavedState {
  return {
    session: createSavedStore(storage, 'session', sessionSchema, {
      account: null,
      linkWasLost: false,
    }),
    preferences: createSavedStore(storage, 'preferences', preferencesSchema, {
      settings: DEFAULT_SETTINGS,
      unsent: {},
    }),
    pro: createSavedStore(storage, 'pro', proSchema, {
      entitlement: null,
      receipt: null,
      hasAskedStore: false,
    }),
    releaseDates: createSavedStore(
      storage,
      'releaseDates',
      releaseDatesSchema,
      NO_RELEASE_DATES,
    ),
    notifications: createSavedStore(
      storage,
      'notifications',
      notificationsSchema,
      {
        hasAsked: false,
        isPermitted: false,
      },
    ),
    checkIn: createSavedStore(storage, 'checkIn', checkInStateSchema, {
      current: null,
    }),
    searches: createSavedStore(storage, 'searches', searchesSchema, {
      recent: [],
    }),
  };
}
