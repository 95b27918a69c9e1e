import { setImmediate } from 'node:timers/promises';

import { DocumentLocks } from './DocumentLocks';

it('runs tasks that name the same documents in opposite orders one after the other', async () => {
  const locks = new DocumentLocks();
  const events = [];
  async function runTask() {
    events.push('start');
    await setImmediate();
    events.push('end');
  }

  await Promise.all([
    locks.runExclusive(['a', 'b'], runTask),
    locks.runExclusive(['b', 'a'], runTask),
  ]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
