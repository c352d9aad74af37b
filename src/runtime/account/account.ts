import type { LinkGrant } from '../../../contract/account';
import type { Api } from '../../api/api';
import { everythingOn } from '../../modules/library/shelves';
import { NO_RELEASE_DATES } from '../../store/savedState';
import type { Stores } from '../../store/stores';

export interface AccountActions {
  link(grant: LinkGrant): Promise<void>;
  unlink(): Promise<void>;
  deleteMyData(): Promise<void>;
  /** The server says that the link is over. The queue waits for that account. */
  loseLink(): void;
}

/** `onNewIdentity` runs whenever calls start going out under another uid. */
export function createAccountActions(
  stores: Stores,
  api: Api,
  onNewIdentity: () => void,
): AccountActions {
  const { session, library, queue, preferences } = stores;

  function clearAccountData(): void {
    queue.getState().close();
    library.getState().erase();
    stores.checkIn.setState({ current: null });
    stores.releaseDates.setState(NO_RELEASE_DATES);
  }

  async function signOut(linkWasLost: boolean): Promise<void> {
    session.setState({ account: null, linkWasLost });
    clearAccountData();
    await api.signIn.end();
    onNewIdentity();
  }

  let isLeaving = false;

  async function leave(how: 'unlinkAccount' | 'deleteMyData'): Promise<void> {
    const { account } = session.getState();
    isLeaving = true;
    try {
      await api.call(how, null);
    } finally {
      isLeaving = false;
    }
    if (account) {
      // Sync may have seen the link end before we did, and closed the queue.
      queue.getState().open(account.uid);
      queue.getState().drop(everythingOn(queue.getState().shelves));
    }
    await signOut(false);
  }

  return {
    async link(grant) {
      const reply = await api.call('linkAccount', grant);
      await api.signIn.withToken(reply.customToken);

      // An account's settings win over this phone's. A new account takes ours.
      preferences.setState(({ settings }) => ({
        settings: { ...settings, ...reply.settings },
        unsent: reply.settings ? {} : settings,
      }));
      clearAccountData();
      queue.getState().open(reply.account.uid);
      session.setState({ account: reply.account, linkWasLost: false });
      onNewIdentity();
    },
    unlink: () => leave('unlinkAccount'),
    deleteMyData: () => leave('deleteMyData'),
    loseLink: () => signOut(!isLeaving),
  };
}
