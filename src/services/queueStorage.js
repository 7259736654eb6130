import { createRecordStorage } from './recordStorage';

/** One record an action, so that adding one costs the same however long the queue is. */
export function createQueueStorage(storage, accountId) {
  const records = createRecordStorage(storage, `${accountId}:queue`);

  return {
    /** Resolves to the actions in order. One that cannot be read stays stored for the next start. */
    async load() {
      const actions = (await records.readAll()).map(([, action]) => action).filter(Boolean);
      return actions.sort((first, second) => first.sequence - second.sequence);
    },
    save: (actions) => records.write(actions.map((action) => [action.id, action])),
    remove: records.remove,
    clear: records.removeAll,
  };
}
