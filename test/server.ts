import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { functionUrl, PROJECT_ID, TEST_PORTS } from '../dev/addresses';
import { afterTest } from './cleanUp';
import type { Phone } from './phone';

/** Firestore as the functions see it, with no rules in the way. */
export function serverFirestore(projectId = PROJECT_ID) {
  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  afterTest(() => db.terminate().then(() => deleteApp(app)));
  return db;
}

/** Calls a function over plain HTTP, as a client that skips the app's own checks would. */
export async function callDirectly(
  phone: Phone | null,
  name: string,
  data: unknown,
) {
  const token = await phone?.firebase.auth.currentUser?.getIdToken();
  const response = await fetch(functionUrl(TEST_PORTS, name), {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify({ data }),
  });
  const { error } = await response.json();
  return {
    status: response.status,
    reason: error?.details?.reason,
    message: error?.message,
  };
}

export async function runWeeklyJob() {
  const response = await fetch(functionUrl(TEST_PORTS, 'weeklyJob-0'), {
    method: 'POST',
    headers: { 'X-CloudScheduler-ScheduleTime': new Date().toISOString() },
  });
  expect(response.status).toBe(200);
}
