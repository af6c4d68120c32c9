import { program } from 'commander';

import { createApiClient, type ApiClient } from '@/src/api/api-client';
import type { Page } from '@/src/shared/lib/list-store';

interface GlobalOptions {
  url: string;
  key: string;
  client: string;
}

export function getFirmApi(): ApiClient {
  const { url, key } = program.opts<GlobalOptions>();
  return createApiClient(url, key);
}

export async function fetchAllItems<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await fetchPage(cursor);
  return nextCursor === null ? items : [...items, ...(await fetchAllItems(fetchPage, nextCursor))];
}

/** Resolves the --client option, which is an email address or a user id. */
export async function findUserId(): Promise<string> {
  const emailOrId = program.opts<GlobalOptions>().client.trim().toLowerCase();
  const clients = await fetchAllItems((cursor) =>
    getFirmApi().get('/accountant/clients', { query: { cursor } }),
  );
  const client = clients.find(({ email, userId }) => email === emailOrId || userId === emailOrId);
  if (!client)
    throw new Error(`--client ${emailOrId} has not accepted an invitation from this firm`);
  return client.userId;
}
