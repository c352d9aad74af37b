import { randomUUID } from 'node:crypto';
import type { Catalogue } from '../../catalogue/catalogue';
import { TraktAccount } from './account';

export const TOKEN_LIFETIME_SECONDS = 7 * 24 * 60 * 60;

export interface Grant {
  account: TraktAccount;
  accessToken: string;
  refreshToken: string;
  expiresAt: number;
}

/** Everything that the stand-in Trakt remembers. */
export class TraktWorld {
  readonly accounts = new Map<string, TraktAccount>();
  readonly byAccessToken = new Map<string, Grant>();
  readonly byRefreshToken = new Map<string, Grant>();

  constructor(
    readonly catalogue: Catalogue,
    readonly now: () => number,
  ) {}

  createAccount(username: string, isVip: boolean): TraktAccount {
    const account = new TraktAccount(username, isVip, this.now);
    this.accounts.set(username, account);
    return account;
  }

  account(username: string): TraktAccount {
    const account = this.accounts.get(username);
    if (!account) {
      throw new Error(`There is no stand-in account named ${username}`);
    }
    return account;
  }

  grant(account: TraktAccount): Grant {
    const grant = {
      account,
      accessToken: randomUUID(),
      refreshToken: randomUUID(),
      expiresAt: this.now() + TOKEN_LIFETIME_SECONDS * 1000,
    };
    this.byAccessToken.set(grant.accessToken, grant);
    this.byRefreshToken.set(grant.refreshToken, grant);
    return grant;
  }

  grantsOf(username: string): Grant[] {
    return [...this.byAccessToken.values()].filter(
      grant => grant.account.username === username,
    );
  }

  grantBehind(authorization: string = ''): Grant | undefined {
    return this.byAccessToken.get(authorization.replace('Bearer ', ''));
  }

  revoke(grant: Grant): void {
    grant.expiresAt = 0;
    this.byRefreshToken.delete(grant.refreshToken);
  }
}
