import { z } from 'zod/v3';

import { createPrefixedStorage, type KeyValueStorage } from './key-value-storage';

interface RecordFormat<Value> {
  tableName: string;
  /** A change to `schema` that rejects stored records needs a new version and a migration. */
  formatVersion: number;
  schema: z.ZodType<Value>;
}

/** The record is corrupt. A record of another format version is not, and gets a plain Error. */
export class InvalidRecordError extends Error {}

interface RecordTable<Value> {
  /** Rejects, and leaves the record in storage, when it does not match the format. */
  readRecord: (id: string) => Promise<Value | null>;
  writeRecord: (id: string, value: Value) => Promise<void>;
  removeRecord: (id: string) => Promise<void>;
  listIds: () => Promise<readonly string[]>;
}

const envelopeSchema = z.object({ formatVersion: z.number(), value: z.unknown() });

function parseRecord<Value>(id: string, parse: () => Value): Value {
  try {
    return parse();
  } catch (cause) {
    throw new InvalidRecordError(`Record ${id} cannot be parsed`, { cause });
  }
}

/** Stores each record under its own key, as JSON with the format version that wrote it. */
export function createRecordTable<Value>(
  storage: KeyValueStorage,
  { tableName, formatVersion, schema }: RecordFormat<Value>,
): RecordTable<Value> {
  const table = createPrefixedStorage(storage, `${tableName}/`);

  return {
    readRecord: async (id) => {
      const json = await table.getItem(id);
      if (json === null) return null;
      const envelope = parseRecord(id, () => envelopeSchema.parse(JSON.parse(json)));
      if (envelope.formatVersion !== formatVersion) {
        throw new Error(
          `Record ${id} has formatVersion ${envelope.formatVersion}, not ${formatVersion}`,
        );
      }
      return parseRecord(id, () => schema.parse(envelope.value));
    },
    writeRecord: (id, value) => table.setItem(id, JSON.stringify({ formatVersion, value })),
    removeRecord: table.removeItem,
    listIds: table.getAllKeys,
  };
}
