import { z } from 'zod';
import { type Failure, failureSchema, type Reason } from './failure';
import { entryKey, entrySchema, listFieldsSchema, rowSchema } from './library';
import { instantSchema } from './time';

export const MAX_BATCH_SIZE = 1000;

export const changeSchema = z.object({
  action: z.enum(['save', 'remove']),
  /** What to save, or what the user saw when they removed it. */
  entry: entrySchema,
  /** Rises with each tap on one installation, whatever its clock does. */
  sequence: z.number().int(),
  /** By the phone's clock. */
  tappedAt: instantSchema,
  /** The library revision that was on screen at the tap. */
  seenRevision: z.number().int(),
});
export type Change = z.infer<typeof changeSchema>;

const validChangeSchema = changeSchema.refine(
  ({ action, entry }) =>
    action === 'remove' ||
    entry.kind !== 'list' ||
    listFieldsSchema.safeParse(entry).success,
  "The list's name or description is outside its limits",
);

export const syncRequestSchema = z.object({
  /** Whose queue this is, so it can never reach another signed-in account. */
  uid: z.string(),
  installationId: z.string().min(1).max(64),
  /** By the phone's clock, which the server corrects from this. */
  sentAt: instantSchema,
  changes: z
    .array(validChangeSchema)
    .max(MAX_BATCH_SIZE)
    .refine(
      changes =>
        new Set(changes.map(({ entry }) => entryKey(entry))).size ===
        changes.length,
      'A batch holds one change for each thing',
    ),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

/** The row that now stands, be it this change or a later one, or a failure. */
const outcomeSchema = z.union([
  z.object({ sequence: z.number(), row: rowSchema }),
  z.object({ sequence: z.number(), failure: failureSchema }),
]);
export type Outcome = z.infer<typeof outcomeSchema>;

/**
 * What a failure means for a change. A `wait` costs it nothing, a `passing`
 * fault costs one attempt, and a `final` refusal fails it at once.
 */
export type Severity = 'wait' | 'passing' | 'final' | 'unlinked';

const SEVERITIES: Partial<Record<Reason, Severity>> = {
  offline: 'wait',
  busy: 'wait',
  rateLimited: 'wait',
  tooManyCalls: 'wait',
  notLinked: 'unlinked',
  linkExpired: 'unlinked',
  accountLimit: 'final',
  rejected: 'final',
  notFound: 'final',
  notWatched: 'final',
  morePlays: 'final',
  listMissing: 'final',
  duplicateListName: 'final',
};

export function severityOf({ reason }: Failure): Severity {
  return SEVERITIES[reason] ?? 'passing';
}

export const syncReplySchema = z.object({
  revision: z.number(),
  outcomes: z.array(outcomeSchema),
});
export type SyncReply = z.infer<typeof syncReplySchema>;
