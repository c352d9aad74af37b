import { APPLICATION_ID } from '../../../contract/entitlement';
import { SECOND } from '../../../contract/time';

/** YouTube refuses an embed that does not identify its app this way. */
export const PLAYER_ORIGIN = `https://${APPLICATION_ID}`;
export const UNAVAILABLE_MESSAGE = 'unavailable';

const READY_TIMEOUT_MS = 15 * SECOND;

/** The page itself and the frame in it, as opposed to a link that leads away. */
export function isPlayerAddress(url: string): boolean {
  return (
    ['about:blank', PLAYER_ORIGIN, `${PLAYER_ORIGIN}/`].includes(url) ||
    url.startsWith('https://www.youtube.com/embed/')
  );
}

export function watchUrl(videoKey: string): string {
  return `https://www.youtube.com/watch?v=${encodeURIComponent(videoKey)}`;
}

/** A page that plays one video, and posts `UNAVAILABLE_MESSAGE` if it cannot. */
export function playerPage(videoKey: string): string {
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, #player { display: block; margin: 0; width: 100%; height: 100%; background: #000 }</style>
<div id="player"></div>
<script>
  function fail() {
    window.ReactNativeWebView.postMessage("${UNAVAILABLE_MESSAGE}");
  }
  const timeout = setTimeout(fail, ${READY_TIMEOUT_MS});
  function onYouTubeIframeAPIReady() {
    new YT.Player("player", {
      videoId: "${encodeURIComponent(videoKey)}",
      playerVars: { autoplay: 1, playsinline: 1, rel: 0, origin: "${PLAYER_ORIGIN}" },
      events: { onReady: () => clearTimeout(timeout), onError: fail },
    });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="fail()"></script>`;
}
