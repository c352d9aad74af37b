import type { Controls } from './controls';

export type Control = <Name extends keyof Controls>(
  name: Name,
  ...args: Parameters<Controls[Name]>
) => Promise<ReturnType<Controls[Name]>>;

export async function postJson<Reply>(
  url: string,
  body: unknown,
): Promise<Reply> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${url} answered ${response.status}: ${await response.text()}`,
    );
  }
  return response.json() as Promise<Reply>;
}

/** Calls the methods of `Controls` on a stand-in server in another process. */
export function controlClient(standInUrl: string): Control {
  return (name, ...args) => postJson(`${standInUrl}/control/${name}`, args);
}
