import { NativeModules } from 'react-native';
import { sql } from 'src/platform/sql';
import { recordStoreOf } from 'src/services/records/recordStore';
import { blockOf, draftOf, progressOf } from './fixtures/records';
import { startPhone } from './fixtures/standIns';

const { platform, storage } = startPhone();
const store = recordStoreOf({ ...platform, sql });
let refuseNextBatch = false;

// The library's own JavaScript runs here. Like its Java, this goes on after a failed statement.
NativeModules.SQLite = {
  open: (_, opened) => setImmediate(opened),
  backgroundExecuteSqlBatch: async ({ executes }, succeed, fail) => {
    if (refuseNextBatch) {
      refuseNextBatch = false;
      return setImmediate(() => fail('database not open'));
    }
    const answers = [];
    for (const statement of executes) {
      answers.push(
        await storage.sql.execute(statement.sql, statement.params).then(
          rows => ({ type: 'success', result: rows.length ? { rows } : {} }),
          ({ message }) => ({ type: 'error', result: { message } }),
        ),
      );
    }
    succeed(answers);
  },
};

test('through the library, a full disk changes nothing and later writes work', async () => {
  const append = first =>
    store.appendToDraft('a', progressOf([blockOf(0, 10, first)]));
  await store.createDraft(draftOf('a'));
  await append(0);

  storage.setDiskFull(true);
  await expect(append(10)).rejects.toMatchObject({
    message: 'database or disk is full',
  });
  expect((await store.findDraft()).sampleCount).toBe(10);

  storage.setDiskFull(false);
  await append(10);
  const { tMs } = await store.readSeries({ id: 'a' }, 0);
  expect([...tMs]).toEqual(blockOf(0, 20).tMs);
});

test('a batch that fails natively rejects, and does not block the next', async () => {
  refuseNextBatch = true;
  await expect(sql.execute('SELECT 1')).rejects.toThrow('database not open');
  expect(await sql.execute('SELECT 2 AS n')).toEqual([{ n: 2 }]);
});
