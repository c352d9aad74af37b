import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from '../addresses';

function exitWith(line: string): never {
  console.error(line);
  process.exit(1);
}

/** The path of the first of these programs that is installed. */
export function requireProgram(label: string, ...names: string[]): string {
  const paths = names.map(name => which.sync(name, { nothrow: true }));
  return (
    paths.find(path => path !== null) ??
    exitWith(
      `${label} is needed, but "${names[0]}" is not on PATH. See the README.`,
    )
  );
}

export async function requireFreePorts(
  ports: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, HOST);
    await once(probe, 'listening').catch(() =>
      exitWith(`Port ${port} (${name}) is in use. Is another run still going?`),
    );
    await once(probe.close(), 'close');
  }
}
