import { program } from 'commander';

import { ApiError } from '@/src/api/api-error';

import { addClientCommands } from './client-commands';
import { addDocumentCommands } from './document-commands';
import { addMessageCommands } from './message-commands';
import { addRequestCommands } from './request-commands';

program
  .name('npm run accountant --')
  .description('Acts as a firm, through the accountant API of the dev server.')
  .option('--client <emailOrUserId>', 'the client to act on', 'client@example.com')
  .option('--key <apiKey>', "the firm's API key", 'dev-harbour-key')
  .option('--url <apiUrl>', "the server's address", 'http://127.0.0.1:8000');

addClientCommands(program);
addRequestCommands(program);
addDocumentCommands(program);
addMessageCommands(program);

program.parseAsync().catch((error: Error) => {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  const details = fieldErrors.map(({ field, message }) => `${field}: ${message}`);
  program.error([`error: ${error.message}`, ...details].join('\n'));
});
