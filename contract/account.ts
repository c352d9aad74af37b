import { z } from 'zod';
import { settingsSchema } from './settings';

export const linkAttemptSchema = z.object({
  signInUrl: z.string(),
  redirectUri: z.string(),
});
export type LinkAttempt = z.infer<typeof linkAttemptSchema>;

/** What Trakt's redirect carries once the user has agreed. */
export const linkGrantSchema = z.object({
  code: z.string().min(1).max(2000),
  state: z.string().regex(/^[a-f0-9]{1,128}$/),
});
export type LinkGrant = z.infer<typeof linkGrantSchema>;

export const accountSchema = z.object({
  uid: z.string(),
  username: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

/** The part of `users/{uid}` that a phone listens to. */
export const profileSchema = z.object({
  linked: z.boolean().default(false),
  revision: z.number().default(0),
  pushToken: z.string().nullable().default(null),
  settings: settingsSchema.partial().nullable().catch(null),
});
export type Profile = z.infer<typeof profileSchema>;

export const linkReplySchema = z.object({
  customToken: z.string(),
  account: accountSchema,
  settings: profileSchema.shape.settings,
});
