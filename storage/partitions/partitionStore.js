import { saveCorruptCopy } from '../corruptCopies';
import { PartitionType, parseStorageKey, toStorageKey } from '../keys';
import { ProblemCause } from '../problems';
import { READ_FAILED, readTexts } from '../readTexts';
import { decodePartition, encodePartition } from './codecs';
import { createWriteBuffer } from './writeBuffer';

/**
 * Reads and writes the partitions of one generation. Calls must not overlap.
 *
 * An entry is { name, key, text, value, cause, needsCopy }. cause is a ProblemCause or null, and
 * value is then whatever was readable. Reads see values that are staged but not yet committed.
 */
export function createPartitionStore(services, generation) {
  const { storage } = services;
  const buffer = createWriteBuffer(storage, generation);
  const cache = new Map();
  // The keys that a buffered write replaces although their read was rejected.
  const unreadKeys = new Set();

  function createEntry(name, storedText) {
    const hasReadFailed = storedText === READ_FAILED;
    const text = hasReadFailed ? null : storedText;
    const { value, isValid } = decodePartition(name, text);
    const cause = hasReadFailed ? ProblemCause.READ_FAILED : isValid ? null : ProblemCause.CORRUPT;
    return { name, key: toStorageKey(generation, name), text, value, cause, needsCopy: !isValid };
  }

  async function copyIfNeeded(entry) {
    if (entry?.needsCopy) {
      await saveCorruptCopy(services, entry.key, entry.text);
      entry.needsCopy = false;
    }
  }

  /** Returns the entries of names, in order, without using the cache. For bulk reads. */
  async function readUncached(names) {
    const storedNames = names.filter((name) => !buffer.texts.has(name));
    const texts = await readTexts(
      storage,
      storedNames.map((name) => toStorageKey(generation, name)),
    );
    const entries = names.map((name) =>
      createEntry(name, buffer.texts.get(name) ?? texts.get(toStorageKey(generation, name))),
    );
    for (const entry of entries.filter(({ needsCopy }) => needsCopy)) {
      // A failed copy leaves needsCopy set, and stage then repeats it before any overwrite.
      await copyIfNeeded(entry).catch(() => {});
    }
    return entries;
  }

  /** Returns the entries of names, in order. A rejected read is repeated by the next call. */
  async function read(names) {
    const unreadNames = [...new Set(names)].filter(
      (name) => !cache.has(name) || cache.get(name).cause === ProblemCause.READ_FAILED,
    );
    (await readUncached(unreadNames)).forEach((entry) => cache.set(entry.name, entry));
    return names.map((name) => cache.get(name));
  }

  /**
   * Buffers all changed values of valuesByName (a Map), or none if it rejects. The caller must
   * have read each name, and decides whether one whose read was rejected may be overwritten.
   */
  async function stage(valuesByName) {
    for (const name of valuesByName.keys()) {
      await copyIfNeeded(cache.get(name));
    }
    for (const [name, value] of valuesByName) {
      const entry = cache.get(name);
      const text = encodePartition(name, value);
      if (entry.cause !== null || text !== (entry.text ?? encodePartition(name, entry.value))) {
        if (entry.cause === ProblemCause.READ_FAILED) {
          unreadKeys.add(entry.key);
        }
        buffer.texts.set(name, text);
        cache.set(name, { ...entry, text, value, cause: null });
      }
    }
  }

  /** Makes the values of a journal that a kill left behind visible, and queues their writes. */
  function replayJournal(journal) {
    Object.keys(journal).forEach((name) => cache.delete(name));
    buffer.adoptJournal(journal);
  }

  /** Replaces every value that read could not load with its readable part. */
  async function acceptUnreadable() {
    const unreadableEntries = [...cache.values()].filter(({ cause }) => cause !== null);
    const replacements = new Map();
    for (const entry of await read(unreadableEntries.map(({ name }) => name))) {
      if (entry.name === PartitionType.JOURNAL) {
        replayJournal({});
      } else if (entry.cause !== null) {
        replacements.set(entry.name, entry.value);
      } else {
        // The key is readable again, but the app continues without its value and may overwrite it.
        entry.needsCopy = entry.text !== null;
      }
    }
    await stage(replacements);
  }

  async function commit() {
    await copyIfNeeded(cache.get(PartitionType.JOURNAL));
    // A retry can run after storage has recovered, when these values are readable again.
    for (const [key, text] of await readTexts(storage, [...unreadKeys])) {
      if (typeof text === 'string') {
        await saveCorruptCopy(services, key, text);
        unreadKeys.delete(key);
      }
    }
    await buffer.commit();
    unreadKeys.clear();
  }

  async function listNames() {
    const storedNames = (await storage.getAllKeys())
      .map(parseStorageKey)
      .filter((parsedKey) => parsedKey?.generation === generation)
      .map(({ name }) => name);
    return [...new Set([...storedNames, ...buffer.texts.keys()])];
  }

  return {
    generation,
    read,
    readUncached,
    listNames,
    stage,
    replayJournal,
    acceptUnreadable,
    commit,
    hasUncommittedWrites: () => !buffer.isEmpty(),
    clearCache: () => cache.clear(),
  };
}
