import type { GlobalOptions } from 'firebase-functions';

export interface TraktConfig {
  apiUrl: string;
  authUrl: string;
  clientId: string;
  redirectUri: string;
  /** Trakt's image addresses come without one. */
  imageScheme: string;
}

export interface TmdbConfig {
  apiUrl: string;
  imageUrl: string;
  token: string;
}

export interface KeyedServiceConfig {
  apiUrl: string;
  key: string;
}

export interface AppStoreConfig {
  productionUrl: string;
  sandboxUrl: string;
  issuerId: string;
  keyId: string;
  privateKey: string;
}

export interface GooglePlayConfig {
  apiUrl: string;
  tokenUrl: string;
  clientEmail: string;
  privateKey: string;
}

/** The optional services need a licence or a store account. */
export interface SourcesConfig {
  trakt: TraktConfig;
  tmdb: TmdbConfig;
  reviews?: KeyedServiceConfig;
  showtimes?: KeyedServiceConfig;
  appStore?: AppStoreConfig;
  googlePlay?: GooglePlayConfig;
}

export interface FunctionsConfig {
  secrets: GlobalOptions['secrets'];
  /** A function, because a secret can be read only while a request runs. */
  readSources: () => SourcesConfig;
}
