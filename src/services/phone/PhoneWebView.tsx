import { type ReactElement, useEffect, useRef, useState } from 'react';
import {
  ActivityIndicator,
  BackHandler,
  Networking,
  StyleSheet,
} from 'react-native';
import { WebView } from 'react-native-webview';
import { BRAND_AMBER } from '../../theme';
import type { WebViewProps } from '../views';

// The library hands any address outside this list to another app without asking,
// so all of them are let through to `mayOpen`.
const EVERY_ORIGIN = ['*'];

/** The library's own hides the page behind white until its last ad has loaded. */
function renderLoading(): ReactElement {
  return (
    <ActivityIndicator
      size="large"
      color={BRAND_AMBER}
      style={styles.loading}
    />
  );
}

export function PhoneWebView({
  source,
  mayOpen,
  onMessage,
  onError,
}: WebViewProps): ReactElement {
  const webView = useRef<WebView<object>>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  useEffect(() => {
    if (canGoBack) {
      const backButton = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          webView.current?.goBack();
          return true;
        },
      );
      return () => backButton.remove();
    }
  }, [canGoBack]);

  // No Trakt login may outlive its screen, but Android's `incognito` clears
  // cookies only as a web view opens.
  useEffect(() => () => Networking.clearCookies(() => {}), []);

  return (
    <WebView
      ref={webView}
      source={source}
      originWhitelist={EVERY_ORIGIN}
      // iOS also asks about frames inside the page, which may load freely.
      onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
        isTopFrame === false || mayOpen(url)
      }
      onNavigationStateChange={page => setCanGoBack(page.canGoBack)}
      onMessage={event => onMessage?.(event.nativeEvent.data)}
      onError={onError}
      incognito
      setSupportMultipleWindows={false}
      startInLoadingState
      renderLoading={renderLoading}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      style={'html' in source && styles.ownPage}
    />
  );
}

const styles = StyleSheet.create({
  loading: { position: 'absolute', top: '40%', alignSelf: 'center' },
  ownPage: { backgroundColor: 'transparent' },
});
