import { setTimeout as sleep } from 'node:timers/promises';
import { type Ports, urlOf } from '../addresses';
import { type Service, startService } from '../backend/processes';

async function untilServing(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(250);
  }
}

export async function startPreview(ports: Ports): Promise<Service> {
  const vite = startService('vite', ['dev/preview', '--logLevel=error'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, PREVIEW_PORTS: JSON.stringify(ports) },
  });
  await Promise.race([untilServing(urlOf(ports.preview)), vite.exited]);
  return vite;
}
