import type { Profile } from '../../../contract/account';
import type { Api } from '../../api/api';
import type { Stop } from '../../services/clock';
import type { PushService } from '../../services/push';
import type { Stores } from '../../store/stores';
import { stopAll } from '../../store/watch';
import { areRemindersOn } from './reminders';

/** Keeps the server's note of whether this account wants reminders true. */
export function keepPushTokenRegistered(
  stores: Stores,
  api: Api,
  push: PushService,
): Stop {
  async function tokenFor(profile: Profile): Promise<string | null> {
    if (areRemindersOn(stores)) {
      return profile.pushToken ?? push.registerToken();
    }
    // With the toggle on, another phone may have the permission that we lack.
    const { notifyEnabled } = stores.preferences.getState().settings;
    return notifyEnabled ? profile.pushToken : null;
  }

  async function register(): Promise<void> {
    const { account } = stores.session.getState();
    const { profile } = stores.remote.getState();
    // Acting on settings that are still travelling could set two phones at odds.
    const isAgreed =
      profile?.settings?.notifyEnabled ===
      stores.preferences.getState().settings.notifyEnabled;
    if (!account || !profile?.linked || !isAgreed) {
      return;
    }
    const token = await tokenFor(profile);
    if (token !== profile.pushToken) {
      await api.user.savePushToken(account.uid, token).catch(() => {
        // Tried again with the next profile that arrives.
      });
    }
  }

  return stopAll(
    stores.remote.subscribe(register),
    stores.notifications.subscribe(register),
  );
}
