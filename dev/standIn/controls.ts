import { randomUUID } from 'node:crypto';
import type { Film } from './catalogue/film';
import type { Fault, LoggedRequest, RequestFilter, Traffic } from './traffic';
import type { TraktAccount } from './trakt/account/account';
import { fillLibrary, type LibrarySize } from './trakt/account/testLogins';
import type { TraktWorld } from './trakt/account/world';

/** What a person can do to their account on Trakt's website. */
export type Website = Pick<
  TraktAccount,
  | 'rate'
  | 'unrate'
  | 'addToWatchlist'
  | 'removeFromWatchlist'
  | 'addPlay'
  | 'createList'
  | 'addToList'
  | 'deleteList'
>;

/** An account as plain data. Films appear by their Trakt id. */
export interface AccountSnapshot {
  ratings: Record<number, { rating: number; ratedAt: number }>;
  plays: Record<number, (number | null)[]>;
  watchlist: number[];
  collection: number[];
  lists: {
    name: string;
    description: string | null;
    movies: number[];
    showCount: number;
  }[];
  checkedInTo: number | null;
  hasLiveToken: boolean;
}

/** How tests, the benchmark and the dev controls steer the stand-in. */
export class Controls {
  constructor(
    private readonly world: TraktWorld,
    private readonly traffic: Traffic,
  ) {}

  /** Returns the username. Its library looks untouched for a long time. */
  createAccount(options: LibrarySize & { isVip?: boolean }): string {
    const account = this.world.createAccount(
      randomUUID(),
      options.isVip ?? true,
    );
    const untouched = { ...account.activities };
    fillLibrary(this.world, account, options);
    Object.assign(account.activities, untouched);
    return account.username;
  }

  readAccount(username: string): AccountSnapshot {
    const account = this.world.account(username);
    return {
      ratings: Object.fromEntries(account.ratings),
      plays: Object.fromEntries(
        [...account.history].map(([id, plays]) => [id, plays.watchedAt]),
      ),
      watchlist: [...account.watchlist.keys()],
      collection: [...account.collection.keys()],
      lists: [...account.lists.values()].map(
        ({ name, description, movies, showCount }) => ({
          name,
          description,
          movies: [...movies.keys()],
          showCount,
        }),
      ),
      checkedInTo: account.activeCheckIn()?.movieId ?? null,
      hasLiveToken: this.world
        .grantsOf(username)
        .some(grant => grant.expiresAt > 0),
    };
  }

  onWebsite(username: string, action: keyof Website, args: unknown[]): unknown {
    const account = this.world.account(username);
    return Reflect.apply(account[action], account, args);
  }

  expireAccessTokens(username: string): void {
    for (const grant of this.world.grantsOf(username)) {
      grant.expiresAt = 0;
    }
  }

  revokeAccess(username: string): void {
    this.world.grantsOf(username).forEach(grant => this.world.revoke(grant));
  }

  findFilm(title: string): Film {
    return this.world.catalogue.byTitle(title);
  }

  fillerFilms(from: number, count: number): Film[] {
    return Array.from({ length: count }, (_, index) =>
      this.world.catalogue.filler(from + index),
    );
  }

  addFilm(fields: Partial<Film> & { title: string }): Film {
    return this.world.catalogue.add(fields);
  }

  updateFilm(traktId: number, fields: Partial<Film>): void {
    this.world.catalogue.update(traktId, fields);
  }

  /** Null removes the fault of that name. */
  setFault(name: string, fault: Fault | null): void {
    if (fault) {
      this.traffic.faults.set(name, fault);
    } else {
      this.traffic.faults.delete(name);
    }
  }

  setLatency(latencyMs: number): void {
    this.traffic.latencyMs = latencyMs;
  }

  requests(filter: RequestFilter): LoggedRequest[] {
    return this.traffic.requests(filter);
  }
}
