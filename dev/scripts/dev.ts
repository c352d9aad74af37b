import { DEV_PORTS, HOST, urlOf } from '../addresses';
import { startBackend } from '../backend/backend';
import { runScript, startService } from '../backend/processes';
import { startPreview } from '../preview/server';

runScript(async () => {
  const backend = await startBackend(DEV_PORTS);
  const metro = startService(
    'react-native',
    [
      'start',
      `--host=${HOST}`,
      `--port=${DEV_PORTS.metro}`,
      '--no-interactive',
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const preview = await startPreview(DEV_PORTS);

  console.log(`
Reeltally is ready. Ctrl-C stops everything.

  Preview          ${urlOf(DEV_PORTS.preview)}
  Trakt accounts   ${urlOf(DEV_PORTS.standIn)}
  Metro            ${urlOf(DEV_PORTS.metro)}
  Emulators        Auth ${DEV_PORTS.auth}, Firestore ${DEV_PORTS.firestore}, Functions ${DEV_PORTS.functions}
  Their log        ${backend.logFile}
`);

  await Promise.race([backend.exited, metro.exited, preview.exited]);
  console.error('A server has stopped, so the others are stopping too.');
  return 1;
});
