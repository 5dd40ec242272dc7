import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFormat1Device, createFormat2Device } from '../support/released-journal';
import { createTestDevice } from '../support/test-device';

const EXPECTED_SCHEMA = readFileSync(path.join(__dirname, '../fixtures/schema.sql'), 'utf8');

it.each([
  ['a new journal', createTestDevice],
  ['an upgraded journal', createFormat1Device],
  ['a stored journal of format 2', createFormat2Device]
])('gives %s the pinned schema and version', async (description, createDevice) => {
  const { database } = await createDevice().launchApp();
  const statements = [
    `PRAGMA user_version = ${database.queryRow('PRAGMA user_version').user_version}`,
    ...database
      .execute('SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY tbl_name, rowid')
      .map(row => row.sql)
  ];
  expect(statements.map(statement => `${statement};\n`).join('')).toBe(EXPECTED_SCHEMA);
});
