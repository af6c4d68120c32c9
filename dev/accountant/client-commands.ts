import type { Command } from 'commander';

import { fetchAllItems, findUserId, getFirmApi } from './firm-api';

export function addClientCommands(program: Command): void {
  program
    .command('invite <email> <name>')
    .description('invite a client')
    .action(async (email: string, clientDisplayName: string) => {
      const invitation = await getFirmApi().post('/accountant/invitations', {
        body: { email, clientDisplayName },
      });
      console.log(`Sent invitation ${invitation.id}`);
    });

  program
    .command('revoke <invitationId>')
    .description('revoke an invitation')
    .action(async (invitationId: string) => {
      await getFirmApi().delete('/accountant/invitations/{invitationId}', {
        path: { invitationId },
      });
      console.log(`Revoked invitation ${invitationId}`);
    });

  program
    .command('clients')
    .description("list the firm's clients")
    .action(async () => {
      const clients = await fetchAllItems((cursor) =>
        getFirmApi().get('/accountant/clients', { query: { cursor } }),
      );
      console.table(clients, ['userId', 'clientDisplayName', 'email', 'status']);
    });

  program
    .command('remove')
    .description('remove the client from the firm')
    .action(async () => {
      const userId = await findUserId();
      await getFirmApi().delete('/accountant/clients/{userId}/membership', { path: { userId } });
      console.log(`Removed client ${userId}`);
    });
}
