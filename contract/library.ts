import { z } from 'zod';
import { movieSummarySchema } from './movie';
import { foldText } from './text';
import { instantSchema } from './time';

export const MIN_SCORE = 1;
export const MAX_SCORE = 10;
export const MAX_LIST_NAME_LENGTH = 50;
export const MAX_LIST_DESCRIPTION_LENGTH = 500;

export const BUILT_IN_LISTS = ['watchlist', 'watched', 'collection'] as const;
export type BuiltInList = (typeof BUILT_IN_LISTS)[number];

export function isBuiltInList(shelf: Shelf): shelf is BuiltInList {
  return BUILT_IN_LISTS.some(list => list === shelf);
}

const customListIdSchema = z.string().regex(/^list-[\w-]{1,40}$/);

/** `unique` is a UUID for a list made in the app, else the list's Trakt id. */
export function customListId(unique: string): string {
  return `list-${unique}`;
}

export function isCustomListId(shelf: Shelf): boolean {
  return shelf.startsWith('list-');
}

const ratingSchema = z.object({
  kind: z.literal('rating'),
  movie: movieSummarySchema,
  score: z.number().int().min(MIN_SCORE).max(MAX_SCORE),
  ratedAt: instantSchema,
});
export type Rating = z.infer<typeof ratingSchema>;

const listItemSchema = z.object({
  kind: z.literal('item'),
  listId: z.union([z.enum(BUILT_IN_LISTS), customListIdSchema]),
  movie: movieSummarySchema,
  /** Null for a film watched on an unknown date. */
  addedAt: instantSchema.nullable(),
  /** The plays that Trakt has confirmed. Always 0 outside the Watched list. */
  plays: z.number().int().min(0),
});
export type ListItem = z.infer<typeof listItemSchema>;

/** Name and description are unbounded here: Trakt's own limits are looser. */
const customListSchema = z.object({
  kind: z.literal('list'),
  id: customListIdSchema,
  remoteId: z.string().nullable(),
  name: z.string(),
  description: z.string(),
  createdAt: instantSchema,
});
export type CustomList = z.infer<typeof customListSchema>;

/** What the list form and the server accept. Messages are translation keys. */
export const listFieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'nameMissing')
    .max(MAX_LIST_NAME_LENGTH, 'nameTooLong'),
  description: z
    .string()
    .trim()
    .max(MAX_LIST_DESCRIPTION_LENGTH, 'descriptionTooLong'),
});
export type ListFields = z.infer<typeof listFieldsSchema>;

export function isListNameTaken(name: string, lists: CustomList[]): boolean {
  return lists.some(list => foldText(list.name) === foldText(name));
}

/** One thing in a library. */
export const entrySchema = z.discriminatedUnion('kind', [
  ratingSchema,
  listItemSchema,
  customListSchema,
]);
export type Entry = z.infer<typeof entrySchema>;
export type MovieEntry = Rating | ListItem;

/**
 * Where entries stand: `ratings`, a built-in list, a custom list's id, or
 * `lists`, which holds the custom lists themselves.
 */
export type Shelf = string;

export interface Address {
  shelf: Shelf;
  /** A movie's id, or on the `lists` shelf a list's. */
  id: string;
}

export function addressOf(entry: Entry): Address {
  switch (entry.kind) {
    case 'rating':
      return { shelf: 'ratings', id: entry.movie.id };
    case 'item':
      return { shelf: entry.listId, id: entry.movie.id };
    case 'list':
      return { shelf: 'lists', id: entry.id };
  }
}

export function keyOf({ shelf, id }: Address): string {
  return `${shelf}:${id}`;
}

export function entryKey(entry: Entry): string {
  return keyOf(addressOf(entry));
}

/** What the server has confirmed at one address. A null entry is a removal. */
export const rowSchema = z.object({
  shelf: z.string(),
  id: z.string(),
  entry: entrySchema.nullable(),
});
export type Row = z.infer<typeof rowSchema>;

/** The collections under `users/{uid}` that hold rows. */
export const ROW_COLLECTIONS = ['lists', 'ratings', 'items'] as const;
