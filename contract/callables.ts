import { z } from 'zod';
import { linkAttemptSchema, linkGrantSchema, linkReplySchema } from './account';
import {
  cachedSchema,
  moviePageSchema,
  movieRequestSchema,
  searchRequestSchema,
  sectionRequestSchema,
} from './catalogue';
import { checkInRequestSchema, checkInSchema } from './checkIn';
import { entitlementSchema, receiptSchema } from './entitlement';
import { movieSchema, reviewSchema, trailerSchema } from './movie';
import { releaseDatesReplySchema, releaseDatesRequestSchema } from './releases';
import { cinemaSchema, showtimesRequestSchema } from './showtimes';
import { syncReplySchema, syncRequestSchema } from './sync';

const nothing = z.null();

const schemas = {
  getSection: {
    request: sectionRequestSchema,
    reply: cachedSchema(moviePageSchema),
  },
  search: {
    request: searchRequestSchema,
    reply: cachedSchema(moviePageSchema),
  },
  getMovie: { request: movieRequestSchema, reply: cachedSchema(movieSchema) },
  trailers: {
    request: movieRequestSchema,
    reply: cachedSchema(z.array(trailerSchema)),
  },
  reviews: {
    request: movieRequestSchema.pick({ movieId: true }),
    reply: cachedSchema(z.array(reviewSchema)),
  },
  releaseDates: {
    request: releaseDatesRequestSchema,
    reply: releaseDatesReplySchema,
  },
  beginLink: { request: nothing, reply: linkAttemptSchema },
  linkAccount: { request: linkGrantSchema, reply: linkReplySchema },
  unlinkAccount: { request: nothing, reply: nothing },
  deleteMyData: { request: nothing, reply: nothing },
  syncAccount: { request: syncRequestSchema, reply: syncReplySchema },
  checkIn: { request: checkInRequestSchema, reply: checkInSchema },
  cancelCheckIn: { request: nothing, reply: nothing },
  verifyEntitlement: { request: receiptSchema, reply: entitlementSchema },
  showtimes: { request: showtimesRequestSchema, reply: z.array(cinemaSchema) },
};

export type CallableName = keyof typeof schemas;
export type RequestOf<Name extends CallableName> = z.infer<
  (typeof schemas)[Name]['request']
>;
export type ReplyOf<Name extends CallableName> = z.infer<
  (typeof schemas)[Name]['reply']
>;

/** Every Cloud Function that the app calls: what it takes and what it answers. */
export const CALLABLES: {
  [Name in CallableName]: {
    request: z.ZodType<RequestOf<Name>>;
    reply: z.ZodType<ReplyOf<Name>>;
  };
} = schemas;
