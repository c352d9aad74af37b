import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../views';

// The library hands any address outside this list to another app without asking,
// so all of them are let through to `mayOpen`.
const EVERY_ORIGIN = ['*'];

export function PhoneWebView({
  source,
  mayOpen,
  onMessage,
  onError,
}: WebViewProps): ReactElement {
  return (
    <WebView
      source={source}
      originWhitelist={EVERY_ORIGIN}
      // iOS also asks about frames inside the page, which may load freely.
      onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
        isTopFrame === false || mayOpen(url)
      }
      onMessage={event => onMessage?.(event.nativeEvent.data)}
      onError={onError}
      // Keeps no cookies, so no Trakt login outlives the link screen.
      incognito
      setSupportMultipleWindows={false}
      startInLoadingState
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
    />
  );
}
