import { createRecordStorage } from './recordStorage';

/** Mirrors a set of named, immutable values in storage. */
export function createCacheStorage(storage, accountId) {
  const records = createRecordStorage(storage, `${accountId}:cache`);
  let storedValues = {};
  let lastWrite = Promise.resolve();

  function writeInOrder(write) {
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  async function writeChanges(values) {
    await records.remove(Object.keys(storedValues).filter((name) => !(name in values)));
    await records.write(
      Object.entries(values).filter(([name, value]) => value !== storedValues[name]),
    );
    storedValues = values;
  }

  return {
    /** Resolves to the values by name; one that cannot be read is undefined. */
    async load() {
      storedValues = Object.fromEntries(await records.readAll());
      return storedValues;
    },
    /** Writes the values that changed and removes the stored ones that `values` lacks. */
    replace: (values) => writeInOrder(() => writeChanges(values)),
    clear: () => writeInOrder(records.removeAll),
  };
}
