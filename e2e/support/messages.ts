import { randomUUID } from 'node:crypto';

import { harbourApi } from './accountant';

export function sendAccountantMessage(userId: string, body: string) {
  return harbourApi.post('/accountant/clients/{userId}/messages', {
    path: { userId },
    body: { id: randomUUID(), body },
  });
}

/** Sends "Update 1" to "Update `count`" in that order. */
export async function sendNumberedMessages(userId: string, count: number) {
  for (let number = 1; number <= count; number++) {
    await sendAccountantMessage(userId, `Update ${number}`);
  }
}
