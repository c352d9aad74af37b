import { z } from 'zod';
import { languageSchema, showtimesCountrySchema } from './locale';

export const CUSTOM_LIST_SORTS = ['titleAsc', 'titleDesc', 'created'] as const;
export type CustomListSort = (typeof CUSTOM_LIST_SORTS)[number];

/** `firestore.rules` holds the same limits for the copy that phones write. */
export const settingsSchema = z.object({
  showReleaseDate: z.boolean(),
  notifyEnabled: z.boolean(),
  /** 0 is Sunday. */
  notifyWeekday: z.number().int().min(0).max(6),
  notifyHour: z.number().int().min(0).max(23),
  /** Null follows the device. */
  language: languageSchema.nullable(),
  /** Null follows the device. */
  showtimesCountry: showtimesCountrySchema.nullable(),
  customListSort: z.enum(CUSTOM_LIST_SORTS),
  hiddenListIds: z.array(z.string()),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  showReleaseDate: false,
  notifyEnabled: true,
  notifyWeekday: 5,
  notifyHour: 10,
  language: null,
  showtimesCountry: null,
  customListSort: 'created',
  hiddenListIds: [],
};
