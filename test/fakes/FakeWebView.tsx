import { View } from 'react-native';
import type { WebViewProps } from '../../src/services/views';

/** Loads nothing. A test plays the page by calling the props that it finds here. */
export function FakeWebView(props: WebViewProps) {
  return <View testID="web-view" {...props} />;
}
