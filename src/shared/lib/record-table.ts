import { z } from 'zod/v3';

import { createPrefixedStorage, type KeyValueStorage } from './key-value-storage';

interface RecordFormat<Value> {
  tableName: string;
  /** A change to `schema` that rejects stored records needs a new version and a migration. */
  formatVersion: number;
  schema: z.ZodType<Value>;
}

export class InvalidRecordError extends Error {}

interface RecordTable<Value> {
  /** Rejects with InvalidRecordError, and keeps the record, when it does not match the format. */
  readRecord: (id: string) => Promise<Value | null>;
  writeRecord: (id: string, value: Value) => Promise<void>;
  removeRecord: (id: string) => Promise<void>;
  listIds: () => Promise<readonly string[]>;
}

/** Stores each record under its own key, as JSON with the format version that wrote it. */
export function createRecordTable<Value>(
  storage: KeyValueStorage,
  { tableName, formatVersion, schema }: RecordFormat<Value>,
): RecordTable<Value> {
  const table = createPrefixedStorage(storage, `${tableName}/`);
  const envelopeSchema = z.object({ formatVersion: z.literal(formatVersion), value: z.unknown() });

  return {
    readRecord: async (id) => {
      const json = await table.getItem(id);
      if (json === null) return null;
      try {
        return schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
      } catch (cause) {
        const message = `Record ${tableName}/${id} does not match formatVersion ${formatVersion}`;
        throw new InvalidRecordError(message, { cause });
      }
    },
    writeRecord: (id, value) => table.setItem(id, JSON.stringify({ formatVersion, value })),
    removeRecord: table.removeItem,
    listIds: table.getAllKeys,
  };
}
