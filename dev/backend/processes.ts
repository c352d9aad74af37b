import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

function signalGroup(groupId: number, signal: NodeJS.Signals): void {
  try {
    process.kill(-groupId, signal);
  } catch {
    // Everything in the group has exited already.
  }
}

export interface Service {
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

const services: Service[] = [];

/** Starts a long-running program, which `runScript` stops when the script ends. */
export function startService(
  command: string,
  args: string[],
  options: SpawnOptions,
): Service {
  // In a group of its own it gets one interrupt, from us, however many the
  // terminal and npm send. A second one makes the emulators skip their clean-up.
  const child = spawn(command, args, { ...options, detached: true });
  const exited = once(child, 'exit');
  const service = {
    exited,
    async stop(): Promise<void> {
      child.kill('SIGINT');
      await exited;
      signalGroup(child.pid!, 'SIGKILL');
    },
  };
  services.push(service);
  return service;
}

/** Runs a program to its end, and returns its exit code. */
export async function runProgram(
  command: string,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<number> {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const [code] = await once(child, 'exit');
  return code ?? 1;
}

/** Exits with the script's code, or on Ctrl-C, and leaves nothing running. */
export async function runScript(script: () => Promise<number>): Promise<void> {
  const interrupted = new Promise<number>(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(130));
    }
  });
  const code = await Promise.race([script(), interrupted]).catch(error => {
    console.error(error);
    return 1;
  });
  await Promise.all(services.map(service => service.stop()));
  process.exit(code);
}
