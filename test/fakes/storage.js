/** Android's CursorWindow size. A larger value can be written but never read back. */
export const MAX_VALUE_BYTES = 2 * 1024 * 1024;

const ANY_KEY = /./;

function countBytes(value) {
  return new TextEncoder().encode(value).length;
}

function isTooLargeToRead(value) {
  // A UTF-16 code unit takes at most 3 bytes in UTF-8, so most values need no encoding.
  return value.length * 3 > MAX_VALUE_BYTES && countBytes(value) > MAX_VALUE_BYTES;
}

function matchesKey(keyPattern, key) {
  if (keyPattern === null) return false;
  return typeof keyPattern === 'string' ? key.includes(keyPattern) : keyPattern.test(key);
}

/**
 * An in-memory AsyncStorage with fault injection.
 * initialEntries is { [key]: string }. A keyPattern is a RegExp or a substring of the key.
 */
export function createMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  let readKeys = [];
  let writes = [];
  let rejectedReadPattern = null;
  let rejectedWritePattern = null;

  function readValue(key) {
    readKeys.push(key);
    if (matchesKey(rejectedReadPattern, key)) throw new Error(`Read of key "${key}" failed.`);
    const value = entries.get(key) ?? null;
    if (value !== null && isTooLargeToRead(value)) {
      throw new Error('Row too big to fit into CursorWindow requiredPos=0, totalRows=1');
    }
    return value;
  }

  /** A null value removes the key. */
  function writeValue(key, value) {
    if (matchesKey(rejectedWritePattern, key)) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    if (value === null) {
      entries.delete(key);
      writes.push({ operation: 'remove', key, byteCount: 0 });
    } else {
      entries.set(key, value);
      writes.push({ operation: 'set', key, byteCount: countBytes(value) });
    }
  }

  return {
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      if (typeof value !== 'string') throw new Error(`The value of key "${key}" is not a string.`);
      writeValue(key, value);
    },
    removeItem: async (key) => writeValue(key, null),

    /** Returns a copy that can seed another instance, which simulates a relaunch. */
    getEntries: () => Object.fromEntries(entries),
    getReadKeys: () => [...readKeys],
    /** Returns the applied writes in order: [{ operation: 'set' | 'remove', key, byteCount }]. */
    getWrites: () => [...writes],
    clearLog() {
      readKeys = [];
      writes = [];
    },
    rejectReads(keyPattern = ANY_KEY) {
      rejectedReadPattern = keyPattern;
    },
    rejectWrites(keyPattern = ANY_KEY) {
      rejectedWritePattern = keyPattern;
    },
    clearFaults() {
      rejectedReadPattern = null;
      rejectedWritePattern = null;
    },
  };
}
