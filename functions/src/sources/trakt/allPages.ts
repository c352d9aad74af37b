import pMap from 'p-map';
import type { z } from 'zod';
import { uniqueBy } from '../../../../contract/collections';
import { goodRows, parseReply } from '../replies';
import { pageCountOf } from './api';
import type { TraktUserApi } from './userApi';

/** The most that Trakt puts on a page. */
const PAGE_SIZE = 250;
const PAGES_AT_ONCE = 4;

export interface Reading<T> {
  rows: T[];
  /** False when rows moved between pages as we read, so one may be missing. */
  isWhole: boolean;
}

/** Reads every page of a route, or fails if any page does. */
export async function readAllPages<T>(
  api: TraktUserApi,
  path: string,
  rowSchema: z.ZodType<T>,
  idOf: (row: T) => string,
): Promise<Reading<T>> {
  const rowsSchema = goodRows(rowSchema);

  async function readPage(
    page: number,
  ): Promise<{ rows: T[]; pageCount: number; itemCount: unknown }> {
    const params = { extended: 'full', limit: PAGE_SIZE, page };
    const response = await api.get(path, params);
    return {
      rows: parseReply(rowsSchema, response.data),
      pageCount: pageCountOf(response),
      itemCount: response.headers['x-pagination-item-count'],
    };
  }

  const first = await readPage(1);
  const later = await pMap(
    Array.from({ length: first.pageCount - 1 }, (_, index) => index + 2),
    readPage,
    { concurrency: PAGES_AT_ONCE },
  );
  const rowsRead = [first, ...later].flatMap(page => page.rows);
  const rows = uniqueBy(rowsRead, idOf);
  return {
    rows,
    isWhole:
      later.length === 0 ||
      (rows.length === rowsRead.length &&
        later.every(page => page.itemCount === first.itemCount)),
  };
}
