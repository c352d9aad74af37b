import { setTimeout as sleep } from 'node:timers/promises';
import type { Context, MiddlewareHandler } from 'hono';
import type { TraktWorld } from './trakt/account/world';

export interface LoggedRequest {
  /** Such as `GET /trakt/sync/ratings/movies?page=2`. */
  line: string;
  username?: string;
  startedAt: number;
}

export interface RequestFilter {
  /** A regular expression for the request's line. */
  match: string;
  /** Only requests made in this account's name. */
  username?: string;
}

export interface Fault extends RequestFilter {
  /**
   * `refuse` answers with `status`. `loseReply` does the work first.
   * `holdReply` does the work, and answers once the fault is removed.
   */
  effect: 'refuse' | 'loseReply' | 'holdReply';
  status?: number;
  headers?: Record<string, string>;
  /** How many requests it affects. All of them, if absent. */
  times?: number;
}

function matches(
  { match, username }: RequestFilter,
  request: LoggedRequest,
): boolean {
  return (
    new RegExp(match).test(request.line) &&
    (!username || username === request.username)
  );
}

/** Records every request to the outside services, and can slow or break it. */
export class Traffic {
  latencyMs = 0;
  readonly faults = new Map<string, Fault>();
  private readonly log: LoggedRequest[] = [];

  constructor(private readonly world: TraktWorld) {}

  requests(filter: RequestFilter): LoggedRequest[] {
    return this.log.filter(request => matches(filter, request));
  }

  private async usernameBehind(c: Context): Promise<string | undefined> {
    const grant = c.req.path.endsWith('/trakt-auth/oauth/token')
      ? this.world.byRefreshToken.get((await c.req.json()).refresh_token)
      : this.world.grantBehind(c.req.header('Authorization'));
    return grant?.account.username;
  }

  private takeFault(request: LoggedRequest): [string, Fault] | [] {
    for (const [name, fault] of this.faults) {
      if (fault.times !== 0 && matches(fault, request)) {
        fault.times &&= fault.times - 1;
        return [name, fault];
      }
    }
    return [];
  }

  readonly middleware: MiddlewareHandler = async (c, next) => {
    const { pathname, search } = new URL(c.req.url);
    const request = {
      line: `${c.req.method} ${pathname}${search}`,
      username: await this.usernameBehind(c),
      startedAt: this.world.now(),
    };
    this.log.push(request);
    if (this.latencyMs > 0) {
      await sleep(this.latencyMs);
    }

    const [name = '', fault] = this.takeFault(request);
    if (fault?.effect !== 'refuse') {
      await next();
    }
    if (fault?.effect === 'holdReply') {
      while (this.faults.has(name)) {
        await sleep(10);
      }
    } else if (fault) {
      c.res = new Response(null, {
        status: fault.status ?? 503,
        headers: fault.headers,
      });
    }
  };
}
