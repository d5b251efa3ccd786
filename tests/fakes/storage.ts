const ROW_LIMIT = 2 * 1024 * 1024;

/**
 * async-storage in memory, with the faults that phones have. Like Android, it stores a value over
 * 2 MB and then cannot read it back.
 */
export function createFakeStorage(initial: Record<string, string> = {}) {
  const storage = {
    values: new Map(Object.entries(initial)),
    delayMs: 0,
    capacity: Infinity,
    failsToRead: (_key: string) => false,
    failsToWrite: (_key: string) => false,
    /** After this many more writes the process is as good as dead: every call throws. */
    writesLeft: Infinity,
    writes: [] as string[],

    async getAllKeys() {
      await wait();
      if (storage.failsToRead("*")) throw new Error("I/O error");
      return [...storage.values.keys()];
    },
    async getItem(key: string) {
      await wait();
      if (storage.failsToRead(key)) throw new Error("I/O error");
      const value = storage.values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > ROW_LIMIT) {
        throw new Error("Row too big to fit into CursorWindow");
      }
      return value;
    },
    async setItem(key: string, value: string) {
      await startWrite(key);
      if (storage.capacity < Infinity && sizeWith(key, value) > storage.capacity) {
        throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      }
      storage.values.set(key, value);
    },
    async removeItem(key: string) {
      await startWrite(key);
      storage.values.delete(key);
    },

    /** Ends every fault and keeps the values. */
    heal() {
      Object.assign(storage, { delayMs: 0, capacity: Infinity, writesLeft: Infinity, writes: [] });
      storage.failsToRead = storage.failsToWrite = () => false;
    },
  };

  async function wait() {
    if (storage.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, storage.delayMs));
    if (storage.writesLeft < 0) throw new Error("Killed");
  }

  async function startWrite(key: string) {
    await wait();
    if (--storage.writesLeft < 0) throw new Error("Killed");
    if (storage.failsToWrite(key)) throw new Error("I/O error");
    storage.writes.push(key);
  }

  function sizeWith(key: string, value: string) {
    const others = [...storage.values].filter(([other]) => other !== key);
    return others.reduce(
      (sum, [, text]) => sum + Buffer.byteLength(text),
      Buffer.byteLength(value),
    );
  }

  return storage;
}
