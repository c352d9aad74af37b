export interface AdBannerProps {
  onUpgrade: () => void;
}

export interface WebViewProps {
  source: { uri: string } | { html: string; baseUrl: string };
  /** Asked before the page goes to another address. */
  mayOpen: (url: string) => boolean;
  /** Receives what the page gives to `window.ReactNativeWebView.postMessage`. */
  onMessage?: (text: string) => void;
  onError: () => void;
}
