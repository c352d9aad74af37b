import { type ReactElement, useEffect, useRef } from 'react';
import type { WebViewProps } from '../../src/services/views';

const BRIDGE =
  '<script>window.ReactNativeWebView = { postMessage: text => parent.postMessage({ text }, "*") }</script>';

const FILL = { flex: 1, border: 0 };

/** A frame cannot watch where a page goes, so it relies on the page to report. */
export function FrameWebView({
  source,
  mayOpen,
  onMessage,
}: WebViewProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function receive(
      event: MessageEvent<{ url?: string; text?: string }>,
    ): void {
      if (event.source !== frame.current?.contentWindow) {
        return;
      }
      if (event.data.url) {
        mayOpen(event.data.url);
      } else if (event.data.text) {
        onMessage?.(event.data.text);
      }
    }
    addEventListener('message', receive);
    return () => removeEventListener('message', receive);
  }, [mayOpen, onMessage]);

  const page =
    'uri' in source ? { src: source.uri } : { srcDoc: BRIDGE + source.html };
  return <iframe ref={frame} title="Web page" style={FILL} {...page} />;
}
