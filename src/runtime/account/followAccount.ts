import type { Api } from '../../api/api';
import type { Stop } from '../../services/clock';
import type { Stores } from '../../store/stores';
import { stopAll, watch } from '../../store/watch';

/** Listens to the linked account's documents whenever the phone is online. */
export function followAccount(
  { session, network, remote, checkIn }: Stores,
  api: Api,
): Stop {
  let stopListening: Stop | undefined;

  function listen(): void {
    stopListening?.();
    remote.setState({ profile: null });
    const { account } = session.getState();
    stopListening =
      account && network.getState().isOnline
        ? stopAll(
            api.user.watchProfile(account.uid, profile =>
              remote.setState({ profile }),
            ),
            api.user.watchCheckIn(account.uid, current =>
              checkIn.setState({ current }),
            ),
          )
        : undefined;
  }

  listen();
  return stopAll(
    watch(session, state => state.account, listen),
    watch(network, state => state.isOnline, listen),
    () => stopListening?.(),
  );
}
