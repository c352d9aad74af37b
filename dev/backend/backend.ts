import { setTimeout as sleep } from 'node:timers/promises';
import { serve } from '@hono/node-server';
import pMap from 'p-map';
import { CALLABLES } from '../../contract/callables';
import { MINUTE } from '../../contract/time';
import { functionUrl, HOST, type Ports } from '../addresses';
import { createStandIn } from '../standIn/standIn';
import { loopbackOnlyEnv, startEmulators } from './emulators';
import { requireFreePorts, requireProgram } from './prerequisites';

const START_TIMEOUT_MS = 3 * MINUTE;

export interface Backend {
  logFile: string;
  exited: Promise<unknown>;
  /** Points the Admin SDK of a child process at these emulators. */
  adminEnv: NodeJS.ProcessEnv;
}

/** A function that has loaded refuses a call from nobody with a 401. */
async function isAnswering(ports: Ports, name: string): Promise<boolean> {
  const response = await fetch(functionUrl(ports, name), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{"data":null}',
  }).catch(() => null);
  return response?.status === 401;
}

/** Waits for each function in turn, which also spares users its slow first call. */
async function warmFunctions(ports: Ports): Promise<boolean> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  await pMap(
    Object.keys(CALLABLES),
    async name => {
      while (Date.now() < deadline && !(await isAnswering(ports, name))) {
        await sleep(500);
      }
    },
    { concurrency: 3 },
  );
  return Date.now() < deadline;
}

/** Starts the stand-in server and the Firebase emulators, and waits until they answer. */
export async function startBackend(ports: Ports): Promise<Backend> {
  requireProgram('Java', 'java');
  requireProgram('The Firebase CLI', 'firebase');
  await requireFreePorts(ports);

  console.log('Starting the Firebase emulators and the stand-in server…');
  serve({
    fetch: createStandIn().app.fetch,
    hostname: HOST,
    port: ports.standIn,
  });
  const { exited, logFile } = await startEmulators(ports);
  if (!(await Promise.race([warmFunctions(ports), exited.then(() => false)]))) {
    throw new Error(`The emulators did not start. See ${logFile}`);
  }

  const adminEnv = {
    ...loopbackOnlyEnv(ports),
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  };
  return { logFile, exited, adminEnv };
}
