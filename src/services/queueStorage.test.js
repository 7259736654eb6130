import { createMemoryStorage } from '../../test/support/jest/fakeServices';
import { createQueueStorage } from './queueStorage';

test('loads the actions of its own account, in order', async () => {
  const storage = createMemoryStorage();
  const actions = [10, 2].map((sequence) => ({ id: `id-${sequence}`, sequence }));
  await createQueueStorage(storage, 'first').save(actions);
  await createQueueStorage(storage, 'second').save([{ id: 'other', sequence: 1 }]);

  expect(await createQueueStorage(storage, 'first').load()).toEqual([actions[1], actions[0]]);
});

test.each([
  ['damaged', '{"version":1,"val'],
  ['of a later format', '{"version":2,"value":{"id":"new"}}'],
])('skips a record that is %s, and leaves it stored', async (_name, text) => {
  const storage = createMemoryStorage(new Map([['waybill:first:queue:new', text]]));

  expect(await createQueueStorage(storage, 'first').load()).toEqual([]);
  expect(storage.values.size).toBe(1);
});
