import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import type { SourcesConfig } from '../../functions/src/config';
import { STAND_IN_CREDENTIALS } from '../standIn/credentials';

function toPem({ privateKey }: { privateKey: KeyObject }): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Points every production client at the stand-in server. */
export function standInSources(url: string): Required<SourcesConfig> {
  return {
    trakt: {
      apiUrl: `${url}/trakt`,
      authUrl: `${url}/trakt-auth`,
      clientId: STAND_IN_CREDENTIALS.traktClientId,
      redirectUri: `${url}/trakt-auth/linked`,
      imageScheme: 'http',
    },
    tmdb: {
      apiUrl: `${url}/tmdb`,
      imageUrl: `${url}/artwork`,
      token: STAND_IN_CREDENTIALS.tmdbToken,
    },
    reviews: { apiUrl: `${url}/reviews`, key: STAND_IN_CREDENTIALS.reviewsKey },
    showtimes: {
      apiUrl: `${url}/showtimes`,
      key: STAND_IN_CREDENTIALS.showtimesKey,
    },
    appStore: {
      productionUrl: `${url}/stores/apple`,
      sandboxUrl: `${url}/stores/apple-sandbox`,
      issuerId: '00000000-0000-4000-8000-000000000000',
      keyId: 'STANDINKEY',
      privateKey: toPem(generateKeyPairSync('ec', { namedCurve: 'P-256' })),
    },
    googlePlay: {
      apiUrl: `${url}/stores/google`,
      tokenUrl: `${url}/stores/google-oauth/token`,
      clientEmail: 'stand-in@reeltally.example',
      privateKey: toPem(generateKeyPairSync('rsa', { modulusLength: 2048 })),
    },
  };
}
