import type { Command } from 'commander';

import { fetchAllItems, findUserId, getFirmApi } from './firm-api';

export function addRequestCommands(program: Command): void {
  program
    .command('request <title>')
    .description('ask the client for a document')
    .option('--note <text>', 'a note for the client')
    .option('--due <date>', 'the due date, as YYYY-MM-DD')
    .action(async (title: string, { note, due }: { note?: string; due?: string }) => {
      const request = await getFirmApi().post('/accountant/clients/{userId}/requests', {
        path: { userId: await findUserId() },
        body: { title, note, dueDate: due },
      });
      console.log(`Created request ${request.id}`);
    });

  program
    .command('requests')
    .description("list the client's requests")
    .action(async () => {
      const path = { userId: await findUserId() };
      const requests = await fetchAllItems((cursor) =>
        getFirmApi().get('/accountant/clients/{userId}/requests', { path, query: { cursor } }),
      );
      console.table(requests, ['id', 'title', 'dueDate', 'status']);
    });

  program
    .command('reopen <requestId>')
    .description('reopen a request')
    .action((requestId: string) => setRequestStatus(requestId, 'open'));

  program
    .command('cancel <requestId>')
    .description('cancel a request')
    .action((requestId: string) => setRequestStatus(requestId, 'cancelled'));
}

async function setRequestStatus(requestId: string, status: 'open' | 'cancelled'): Promise<void> {
  await getFirmApi().patch('/accountant/clients/{userId}/requests/{requestId}', {
    path: { userId: await findUserId(), requestId },
    body: { status },
  });
  console.log(`Request ${requestId} is ${status}`);
}
