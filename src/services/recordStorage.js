import { createApiError } from './apiError';

const FORMAT_VERSION = 1;

async function runWrite(write) {
  try {
    await write();
  } catch (cause) {
    throw createApiError({ code: 'storage_error', message: cause.message });
  }
}

/** Stores each record as `{version, value}` under its own key, `waybill:<namespace>:<name>`. */
export function createRecordStorage(storage, namespace) {
  const prefix = `waybill:${namespace}:`;

  async function listNames() {
    const keys = await storage.getAllKeys().catch(() => []);
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  /** Resolves to undefined for a record that is missing, unreadable or of another version. */
  async function read(name) {
    try {
      const record = JSON.parse(await storage.getItem(prefix + name));
      return record?.version === FORMAT_VERSION ? record.value : undefined;
    } catch {
      return undefined;
    }
  }

  /** Resolves to `[name, value]` pairs. It reads one by one: one failure fails a whole multiGet. */
  async function readAll() {
    const names = await listNames();
    return Promise.all(names.map(async (name) => [name, await read(name)]));
  }

  async function write(entries) {
    const pairs = entries.map(([name, value]) => [
      prefix + name,
      JSON.stringify({ version: FORMAT_VERSION, value }),
    ]);
    if (pairs.length > 0) await runWrite(() => storage.multiSet(pairs));
  }

  async function remove(names) {
    const keys = names.map((name) => prefix + name);
    if (keys.length > 0) await runWrite(() => storage.multiRemove(keys));
  }

  return { read, readAll, write, remove, removeAll: async () => remove(await listNames()) };
}
