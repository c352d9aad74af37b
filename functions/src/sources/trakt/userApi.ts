import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { FailureError } from '../../../../contract/failure';
import { SECOND } from '../../../../contract/time';
import type { Clock } from '../../clock';
import type { TraktConfig } from '../../config';
import { hasStatus, type HttpFactory } from '../http';
import { createTraktApi } from './api';

const TIMEOUT_MS = 30 * SECOND;
/** Trakt allows each user one write a second. */
const WRITE_INTERVAL_MS = SECOND;

/** Requests to Trakt in one user's name. */
export interface TraktUserApi {
  get(path: string, params?: object): Promise<AxiosResponse>;
  write(
    method: 'POST' | 'PUT' | 'DELETE',
    path: string,
    body?: object,
  ): Promise<AxiosResponse>;
}

export interface UserAccess {
  accessToken(): Promise<string>;
  /** Called when Trakt turns the token down. */
  renewedAccessToken(): Promise<string>;
  /** When the user's previous write ended. Updated after each write. */
  lastWriteAt: number;
}

export function createTraktUserApi(
  config: TraktConfig,
  http: HttpFactory,
  access: UserAccess,
  clock: Clock,
): TraktUserApi {
  const api = createTraktApi(config, http);

  function sendWith(
    token: string,
    request: AxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const headers = { Authorization: `Bearer ${token}` };
    return api.request({ ...request, headers, timeout: TIMEOUT_MS });
  }

  async function sendAgainWithNewToken(
    request: AxiosRequestConfig,
  ): Promise<AxiosResponse> {
    try {
      return await sendWith(await access.renewedAccessToken(), request);
    } catch (error) {
      throw hasStatus(error, 401) ? new FailureError('linkUnconfirmed') : error;
    }
  }

  async function send(request: AxiosRequestConfig): Promise<AxiosResponse> {
    try {
      return await sendWith(await access.accessToken(), request);
    } catch (error) {
      if (hasStatus(error, 401)) {
        return sendAgainWithNewToken(request);
      }
      throw hasStatus(error, 423)
        ? new FailureError('traktAccountLocked')
        : error;
    }
  }

  return {
    get: (url, params) => send({ url, params }),
    async write(method, url, data) {
      await clock.waitUntil(access.lastWriteAt + WRITE_INTERVAL_MS);
      try {
        return await send({ method, url, data });
      } finally {
        access.lastWriteAt = clock.now();
      }
    },
  };
}
