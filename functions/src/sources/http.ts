import axios, {
  type AxiosInstance,
  type AxiosResponse,
  type CreateAxiosDefaults,
  isAxiosError,
} from 'axios';
import { FailureError, hasReason } from '../../../contract/failure';
import { SECOND } from '../../../contract/time';

/** Short, because one slow source holds up the page that the others filled. */
const DEFAULT_TIMEOUT_MS = 4 * SECOND;

export type HttpFactory = (defaults: CreateAxiosDefaults) => AxiosInstance;

/**
 * A request that failed. It keeps nothing of the request itself, so keys,
 * tokens and coordinates cannot reach a log through it.
 */
export class UpstreamError extends FailureError {
  /** Undefined when no reply came. */
  readonly status: number | undefined;
  readonly body: unknown;

  constructor(response: AxiosResponse | undefined) {
    super(response?.status === 429 ? 'rateLimited' : 'upstreamUnavailable', {
      retryAfterMs: Number(response?.headers['retry-after']) * SECOND || null,
    });
    this.status = response?.status;
    this.body = response?.data;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof UpstreamError && statuses.includes(error.status ?? 0);
}

/** Undefined when a source is down, for callers that can do without it. */
export async function orGap<T>(request: Promise<T>): Promise<T | undefined> {
  try {
    return await request;
  } catch (error) {
    if (hasReason(error, 'upstreamUnavailable', 'rateLimited')) {
      return undefined;
    }
    throw error;
  }
}

export const createHttp: HttpFactory = defaults => {
  const http = axios.create({
    // With fetch, the timeout also covers a body that trickles in.
    adapter: 'fetch',
    timeout: DEFAULT_TIMEOUT_MS,
    ...defaults,
  });
  // Trakt's firewall refuses requests that do not name their sender.
  http.defaults.headers.common['User-Agent'] = 'Reeltally/1.0';
  http.interceptors.response.use(null, (error: unknown) => {
    throw isAxiosError(error) ? new UpstreamError(error.response) : error;
  });
  return http;
};
