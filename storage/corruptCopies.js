import { CORRUPT_KEY_PREFIX } from './keys';
import { readTexts } from './readTexts';

/** Stores text under "corrupt:<key>:<timestamp>", unless an identical copy of key exists. */
export async function saveCorruptCopy({ storage, clock }, key, text) {
  const prefix = `${CORRUPT_KEY_PREFIX}${key}:`;
  const copyKeys = (await storage.getAllKeys()).filter((other) => other.startsWith(prefix));
  const copies = await readTexts(storage, copyKeys);
  if ([...copies.values()].includes(text)) {
    return;
  }
  let timestampMs = clock.getNowMs();
  while (copies.has(`${prefix}${timestampMs}`)) {
    timestampMs += 1;
  }
  await storage.setItem(`${prefix}${timestampMs}`, text);
}
