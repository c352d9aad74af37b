import { defineJsonSecret } from 'firebase-functions/params';
import { z } from 'zod';
import type { SourcesConfig } from './config';
import { createFunctions } from './createFunctions';

const serviceKeys = defineJsonSecret('SERVICE_KEYS');

const key = z.string().min(1);

/** The shape of the `SERVICE_KEYS` secret, with each service's real hosts. */
const sourcesSchema: z.ZodType<SourcesConfig> = z.object({
  trakt: z.object({
    clientId: key,
    redirectUri: z.url(),
    apiUrl: z.url().default('https://api.trakt.tv'),
    authUrl: z.url().default('https://auth.trakt.tv'),
    imageScheme: key.default('https'),
  }),
  tmdb: z.object({
    token: key,
    apiUrl: z.url().default('https://api.themoviedb.org/3'),
    imageUrl: z.url().default('https://image.tmdb.org/t/p'),
  }),
  // The address comes with the licence. The public one has no HTTPS.
  reviews: z.object({ key, apiUrl: z.url() }).optional(),
  showtimes: z
    .object({
      key,
      apiUrl: z.url().default('https://api.internationalshowtimes.com/v5'),
    })
    .optional(),
  appStore: z
    .object({
      issuerId: key,
      keyId: key,
      privateKey: key,
      productionUrl: z.url().default('https://api.storekit.apple.com'),
      sandboxUrl: z.url().default('https://api.storekit-sandbox.apple.com'),
    })
    .optional(),
  googlePlay: z
    .object({
      clientEmail: key,
      privateKey: key,
      apiUrl: z
        .url()
        .default('https://androidpublisher.googleapis.com/androidpublisher/v3'),
      tokenUrl: z.url().default('https://oauth2.googleapis.com/token'),
    })
    .optional(),
});

// Firebase deploys each key of the module's exports as one function.
export = createFunctions({
  secrets: [serviceKeys],
  readSources: () => sourcesSchema.parse(serviceKeys.value()),
});
