import type { Account } from '../../../contract/account';
import type { Api } from '../../api/api';
import type { Clock } from '../../services/clock';
import type { Stores } from '../../store/stores';

export interface SyncTools {
  api: Pick<Api, 'call' | 'libraryRows'>;
  stores: Stores;
  clock: Clock;
  installationId: string;
}

/** One exchange with the server, on behalf of the account linked at its start. */
export interface SyncStep extends SyncTools {
  account: Account;
}

/** An answer that arrives after an unlink must not land in the next library. */
export function isStillLinked({ stores, account }: SyncStep): boolean {
  return stores.session.getState().account === account;
}
