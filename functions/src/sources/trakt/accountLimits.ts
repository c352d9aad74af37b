import { z } from 'zod';
import { isCustomListId, type Shelf } from '../../../../contract/library';
import { parseReply } from '../replies';
import type { TraktUserApi } from './userApi';

const itemLimit = z.object({ item_count: z.number() });

const settingsSchema = z.object({
  limits: z.object({
    list: itemLimit.extend({ count: z.number() }),
    watchlist: itemLimit,
    collection: itemLimit,
  }),
});

/** How many entries the account may hold. Trakt names none for ratings or plays. */
export async function readAccountLimit(
  api: TraktUserApi,
  shelf: Shelf,
): Promise<number | null> {
  const { data } = await api.get('/users/settings');
  const { limits } = parseReply(settingsSchema, data);
  if (shelf === 'watchlist' || shelf === 'collection') {
    return limits[shelf].item_count;
  }
  if (shelf === 'lists') {
    return limits.list.count;
  }
  return isCustomListId(shelf) ? limits.list.item_count : null;
}
