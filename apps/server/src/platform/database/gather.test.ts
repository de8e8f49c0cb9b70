import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../test/harness';
import { tablesOf } from './catalog';
import { INSTANT_COLUMN } from './gather';

test('every column of instants has a name by which a gathered row knows it', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const columns = (await tablesOf(server.services.database.root)).flatMap((table) => table.columns);
  const misnamed = columns.filter(
    ({ name, type }) =>
      type !== 'date' && INSTANT_COLUMN.test(name) !== type.startsWith('timestamp'),
  );
  expect(columns).toContainEqual(expect.objectContaining({ name: 'due_until' }));
  expect(misnamed).toEqual([]);
});
