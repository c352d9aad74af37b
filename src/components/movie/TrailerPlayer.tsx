import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import {
  isPlayerAddress,
  PLAYER_ORIGIN,
  playerPage,
  UNAVAILABLE_MESSAGE,
  watchUrl,
} from '../../modules/trailers/playerPage';
import { isWebAddress } from '../../utils/isWebAddress';
import { Message } from '../ui/primitives/Message';

export function TrailerPlayer({
  videoKey,
}: {
  videoKey: string;
}): ReactElement {
  const { t } = useTranslation();
  const { WebView, device } = useRuntime().services;
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(!isOnline);

  /** Links in the player, such as YouTube's logo, open outside it. */
  function mayOpen(url: string): boolean {
    if (!isPlayerAddress(url) && isWebAddress(url)) {
      device.openUrl(url);
    }
    return isPlayerAddress(url);
  }

  if (hasFailed) {
    return (
      <Message
        icon="video-off-outline"
        title={t('trailer.unavailable')}
        text={t(
          isOnline ? 'trailer.unavailableText' : 'common.needsConnection',
        )}
        action={{
          label: t('trailer.openYouTube'),
          onPress: () => device.openUrl(watchUrl(videoKey)),
        }}
      />
    );
  }
  return (
    <View style={styles.player}>
      <WebView
        source={{ html: playerPage(videoKey), baseUrl: PLAYER_ORIGIN }}
        mayOpen={mayOpen}
        onMessage={text => setHasFailed(text === UNAVAILABLE_MESSAGE)}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: 'black' },
});
