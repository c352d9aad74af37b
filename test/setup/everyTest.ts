import { runCleanUps } from '../cleanUp';

afterEach(runCleanUps);

// Compiling a module can block a test for longer than a server keeps an idle
// connection open, so no connection is reused.
const keepAliveFetch = globalThis.fetch;
globalThis.fetch = (input, init) => {
  const request = new Request(input, init);
  request.headers.set('Connection', 'close');
  return keepAliveFetch(request);
};

// Firestore and React Query leave long timers behind, which would keep Jest from exiting.
const holdingTimeout = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...args) => {
  const timer = holdingTimeout(callback, delayMs, ...args);
  return delayMs > 250 ? timer.unref() : timer;
};
