export const HOST = '127.0.0.1';
/** Firebase never reaches a real project whose id starts with `demo-`. */
export const PROJECT_ID = 'demo-reeltally';

export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  standIn: 9700,
  preview: 5173,
  metro: 8081,
};
export type Ports = typeof DEV_PORTS;

/** Tests and the benchmark have their own, so they can run beside `npm run dev`. */
export const TEST_PORTS = Object.fromEntries(
  Object.entries(DEV_PORTS).map(([name, port]) => [name, port + 10_000]),
) as Ports;

export function urlOf(port: number): string {
  return `http://${HOST}:${port}`;
}

export function functionUrl(ports: Ports, name: string): string {
  return `${urlOf(ports.functions)}/${PROJECT_ID}/us-central1/${name}`;
}
