import type { Schemas } from '@/src/api/types';
import { HttpError, type FakeServer } from '@/test/fake-server';
import type { InMemoryFileStorage } from '@/test/fakes/in-memory-file-storage';
import { createDocument, createPage } from '@/test/fixtures';

interface StoredDocument {
  fields: Schemas['DocumentCreate'];
  /** The text content of each page, or null while it is missing. */
  pages: (string | null)[];
}

/** The upload, list and detail routes, idempotent as they are on the real server. */
export class FakeDocumentRoutes {
  /** The content of every page that arrived, replays included. */
  readonly receivedPages: string[] = [];
  private readonly documentsById = new Map<string, StoredDocument>();

  constructor(server: FakeServer, fileStorage: InMemoryFileStorage) {
    server.setHandler('post', '/firms/{firmId}/documents', ({ body: fields }) => {
      const pages = Array.from({ length: fields.pageCount }, () => null);
      if (!this.documentsById.has(fields.id)) this.documentsById.set(fields.id, { fields, pages });
      return toResponse(this.getDocument(fields.id));
    });

    server.setHandler('post', '/firms/{firmId}/documents/{documentId}/files', ({ path, body }) => {
      const document = this.getDocument(path.documentId);
      const pageIndex = Number(body.get('pageIndex'));
      const content = Buffer.from(fileStorage.readFile(body.get('file') as string)).toString();
      if ((document.pages[pageIndex] ?? content) !== content) {
        throw new HttpError(409, 'page_conflict');
      }
      document.pages[pageIndex] = content;
      this.receivedPages.push(content);
      return toResponse(document);
    });

    server.setHandler('get', '/firms/{firmId}/documents', () =>
      createPage([...this.documentsById.values()].filter(isComplete).map(toResponse).reverse()),
    );

    server.setHandler('get', '/firms/{firmId}/documents/{documentId}', ({ path }) =>
      toResponse(this.getDocument(path.documentId)),
    );
  }

  /** Returns the pages of each complete document, by document id. */
  getUploadedPages() {
    const documents = [...this.documentsById.values()].filter(isComplete);
    return Object.fromEntries(documents.map(({ fields, pages }) => [fields.id, pages]));
  }

  deleteIncompleteDocuments() {
    for (const [id, document] of this.documentsById) {
      if (!isComplete(document)) this.documentsById.delete(id);
    }
  }

  private getDocument(id = '') {
    const document = this.documentsById.get(id);
    if (!document) throw new HttpError(404, 'not_found');
    return document;
  }
}

function isComplete({ pages }: StoredDocument) {
  return !pages.includes(null);
}

function toResponse(document: StoredDocument) {
  return createDocument({
    ...document.fields,
    currency: document.fields.currency ?? 'AUD',
    uploadState: isComplete(document) ? 'uploaded' : 'uploading',
    uploadedPageIndexes: document.pages.flatMap((page, index) => (page === null ? [] : [index])),
  });
}
