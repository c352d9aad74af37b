import { z } from 'zod';

// An unencoded "+" in an offset arrives as a space, and is refused here.
const instant = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text));

const coordinates = z
  .string()
  .transform(text => text.split(',').map(Number))
  .pipe(z.tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)]))
  .transform(([lat, lon]) => ({ lat, lon }));

const pageToken = z
  .string()
  .transform(token => Buffer.from(token, 'base64url').toString())
  .pipe(z.string().regex(/^\d+$/, 'Unknown page token'))
  .transform(Number);

export const showtimesQuery = z.object({
  movie_id: z.string(),
  location: coordinates.optional(),
  distance: z.coerce.number().positive().default(20),
  time_from: instant.default(() => new Date()),
  time_to: instant.optional(),
  page_size: z.coerce.number().int().min(1).max(100).default(20),
  /** Parsed into the position of the page's first row. */
  page_token: pageToken.default(0),
});

export type ShowtimesQuery = z.infer<typeof showtimesQuery>;

export function pageTokenFor(firstRow: number): string {
  return Buffer.from(String(firstRow)).toString('base64url');
}
