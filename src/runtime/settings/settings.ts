import type { Settings } from '../../../contract/settings';
import type { Api } from '../../api/api';
import type { Stores } from '../../store/stores';

export interface SettingsActions {
  /** Applies at once, and follows a linked account to its other phones. */
  change(changed: Partial<Settings>): void;
  /** Takes the account's settings, except those still on their way from here. */
  adopt(remote: Partial<Settings>): void;
  sendUnsent(): Promise<void>;
}

export function createSettingsActions(
  { preferences, session, network }: Stores,
  api: Api,
): SettingsActions {
  async function sendUnsent(): Promise<void> {
    const { account } = session.getState();
    const { unsent } = preferences.getState();
    const { isOnline } = network.getState();
    if (!account || !isOnline || Object.keys(unsent).length === 0) {
      return;
    }
    try {
      await api.user.saveSettings(account.uid, unsent);
    } catch {
      // They stay marked, and go again when the app next wakes.
      return;
    }
    // A later change has sent all of these again with its own.
    if (preferences.getState().unsent === unsent) {
      preferences.setState({ unsent: {} });
    }
  }

  return {
    change(changed) {
      preferences.setState(({ settings, unsent }) => ({
        settings: { ...settings, ...changed },
        unsent: { ...unsent, ...changed },
      }));
      sendUnsent();
    },
    adopt: remote =>
      preferences.setState(({ settings, unsent }) => ({
        settings: { ...settings, ...remote, ...unsent },
      })),
    sendUnsent,
  };
}
