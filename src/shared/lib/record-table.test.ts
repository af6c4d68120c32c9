import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import { createRecordTable } from './record-table';

function createTable(tableName = 'notes', formatVersion = 1) {
  return createRecordTable(AsyncStorage, { tableName, formatVersion, schema: z.string() });
}

it('reads the record that was written', async () => {
  await createTable().writeRecord('a', 'text');

  expect(await createTable().readRecord('a')).toBe('text');
});

it('reads null for an unknown id', async () => {
  expect(await createTable().readRecord('a')).toBeNull();
});

it('lists only the ids of its own table', async () => {
  await createTable('notes').writeRecord('a', 'text');
  await createTable('notes-archive').writeRecord('b', 'text');

  expect(await createTable('notes').listIds()).toEqual(['a']);
});

it('rejects a record of another format version without removing it', async () => {
  await createTable('notes', 2).writeRecord('a', 'text');

  await expect(createTable('notes', 1).readRecord('a')).rejects.toThrow('formatVersion');
  expect(await createTable('notes', 2).readRecord('a')).toBe('text');
});
