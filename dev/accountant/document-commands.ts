import { writeFile } from 'node:fs/promises';

import axios from 'axios';
import type { Command } from 'commander';

import { fetchAllItems, findUserId, getFirmApi } from './firm-api';

export function addDocumentCommands(program: Command): void {
  program
    .command('documents')
    .description("list the client's documents")
    .action(async () => {
      const path = { userId: await findUserId() };
      const documents = await fetchAllItems((cursor) =>
        getFirmApi().get('/accountant/clients/{userId}/documents', { path, query: { cursor } }),
      );
      console.table(documents, ['id', 'supplier', 'docDate', 'total', 'mimeType', 'pageCount']);
    });

  program
    .command('download <documentId> <outputPath>')
    .description('save one file of a document')
    .option('--page-index <index>', 'the file to save, from 0', Number, 0)
    .action(
      async (documentId: string, outputPath: string, { pageIndex }: { pageIndex: number }) => {
        const { url, headers } = getFirmApi().getFileRequest(
          '/accountant/clients/{userId}/documents/{documentId}/files/{pageIndex}',
          { path: { userId: await findUserId(), documentId, pageIndex } },
        );
        const { data } = await axios.get<Buffer>(url, { headers, responseType: 'arraybuffer' });
        await writeFile(outputPath, data, { flag: 'wx' });
        console.log(`Wrote ${data.length} bytes to ${outputPath}`);
      },
    );
}
