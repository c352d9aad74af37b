import type { AxiosInstance, AxiosResponse } from 'axios';
import type { TraktConfig } from '../../config';
import type { HttpFactory } from '../http';

export function createTraktApi(
  config: TraktConfig,
  http: HttpFactory,
): AxiosInstance {
  return http({
    baseURL: config.apiUrl,
    headers: {
      'Content-Type': 'application/json',
      'trakt-api-version': '2',
      'trakt-api-key': config.clientId,
    },
  });
}

export function pageCountOf(response: AxiosResponse): number {
  return Number(response.headers['x-pagination-page-count'] ?? 1);
}
