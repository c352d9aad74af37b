import {
  copyFileSync,
  mkdirSync,
  openSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { resolve } from 'node:path';
import { HOST, type Ports, PROJECT_ID, urlOf } from '../addresses';
import { buildFunctions } from './functionsBuild';
import { type Service, startService } from './processes';

function firebaseConfig(ports: Ports): object {
  const at = (port: number): object => ({ host: HOST, port });
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: at(ports.auth),
      firestore: {
        ...at(ports.firestore),
        websocketPort: ports.firestoreSocket,
      },
      functions: at(ports.functions),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
      // Some tests keep their data apart, under project ids of their own.
      singleProjectMode: false,
    },
  };
}

/** Stops Google's libraries from looking for a cloud metadata server. */
export function loopbackOnlyEnv(ports: Ports): NodeJS.ProcessEnv {
  return {
    METADATA_SERVER_DETECTION: 'none',
    // Function workers ignore the line above, so they get the stand-in to ask.
    GCE_METADATA_HOST: `${HOST}:${ports.standIn}`,
  };
}

/** Starts Auth, Firestore and Functions from a scratch folder under `build/`. */
export async function startEmulators(
  ports: Ports,
): Promise<Service & { logFile: string }> {
  const folder = `build/emulators-${ports.hub}`;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(`${folder}/configstore`, { recursive: true });
  writeFileSync(
    `${folder}/firebase.json`,
    JSON.stringify(firebaseConfig(ports)),
  );
  copyFileSync('firestore.rules', `${folder}/firestore.rules`);
  // With these settings the CLI sends no usage data and fetches no news.
  writeFileSync(
    `${folder}/configstore/firebase-tools.json`,
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  await buildFunctions('dev/functions/index.ts', `${folder}/functions`);

  const logFile = `${folder}/emulators.log`;
  const log = openSync(logFile, 'w');
  const service = startService(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
    ],
    {
      cwd: folder,
      stdio: ['ignore', log, log],
      env: {
        STAND_IN_URL: urlOf(ports.standIn),
        ...process.env,
        ...loopbackOnlyEnv(ports),
        XDG_CONFIG_HOME: resolve(folder),
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // Each concurrent call costs a whole Node process.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
      },
    },
  );
  return { ...service, logFile };
}
