import { PartitionType, toStorageKey } from '../keys';

/**
 * Holds the texts that storage does not have yet, and writes them atomically. AsyncStorage has no
 * transaction on iOS, so several keys go through a write-ahead journal that launch replays.
 */
export function createWriteBuffer(storage, generation) {
  const journalKey = toStorageKey(generation, PartitionType.JOURNAL);
  const texts = new Map();
  let hasStoredJournal = false;

  function serializeJournal() {
    // The texts are JSON already. Embedding them avoids the bytes of a second escaping.
    return `{${[...texts].map(([name, text]) => `${JSON.stringify(name)}:${text}`).join(',')}}`;
  }

  /** Takes over a stored journal: the next commit writes its values and removes it. */
  function adoptJournal(journal) {
    hasStoredJournal = true;
    for (const [name, json] of Object.entries(journal)) {
      if (!texts.has(name)) {
        texts.set(name, JSON.stringify(json));
      }
    }
  }

  /** After a rejection every text stays buffered, so the next journal covers the previous one. */
  async function commit() {
    if (texts.size > 1 || (hasStoredJournal && texts.size > 0)) {
      hasStoredJournal = true;
      await storage.setItem(journalKey, serializeJournal());
    }
    for (const [name, text] of texts) {
      await storage.setItem(toStorageKey(generation, name), text);
    }
    if (hasStoredJournal) {
      await storage.removeItem(journalKey);
      hasStoredJournal = false;
    }
    texts.clear();
  }

  return { texts, adoptJournal, commit, isEmpty: () => texts.size === 0 && !hasStoredJournal };
}
