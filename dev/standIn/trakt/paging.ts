import type { Context } from 'hono';
import { z } from 'zod';

const DEFAULT_LIMIT = 100;
const MAX_LIMIT = 250;

const pagingQuery = z.object({
  page: z.coerce.number().int().positive().catch(1),
  limit: z.coerce
    .number()
    .int()
    .positive()
    .catch(DEFAULT_LIMIT)
    .transform(limit => Math.min(limit, MAX_LIMIT)),
});

/** Answers with the requested page of rows and Trakt's pagination headers. */
export function pagedJson<T>(
  c: Context,
  rows: T[],
  toJson: (row: T) => unknown,
): Response {
  const { page, limit } = pagingQuery.parse(c.req.query());
  const pageRows = rows.slice((page - 1) * limit, page * limit);

  c.header('X-Pagination-Page', String(page));
  c.header('X-Pagination-Limit', String(limit));
  c.header('X-Pagination-Page-Count', String(Math.ceil(rows.length / limit)));
  c.header('X-Pagination-Item-Count', String(rows.length));
  return c.json(pageRows.map(row => toJson(row)));
}
