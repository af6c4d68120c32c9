import { randomUUID } from 'node:crypto';

import type { Command } from 'commander';

import { findUserId, getFirmApi } from './firm-api';

export function addMessageCommands(program: Command): void {
  program
    .command('message <text>')
    .description('send the client a message')
    .option('--document <documentId>', "attach one of the client's documents")
    .action(async (body: string, { document }: { document?: string }) => {
      const message = await getFirmApi().post('/accountant/clients/{userId}/messages', {
        path: { userId: await findUserId() },
        body: { id: randomUUID(), body, documentId: document },
      });
      console.log(`Sent message ${message.sequence}`);
    });

  program
    .command('messages')
    .description('show the latest messages and mark them as read')
    .action(async () => {
      const path = { userId: await findUserId() };
      const thread = await getFirmApi().get('/accountant/clients/{userId}/messages', { path });
      console.table(thread.items, ['sentAt', 'senderRole', 'body']);
      if (thread.latestSequence === 0) return;
      await getFirmApi().post('/accountant/clients/{userId}/messages/read', {
        path,
        body: { sequence: thread.latestSequence },
      });
    });
}
