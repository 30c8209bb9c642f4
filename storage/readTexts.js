export const READ_FAILED = Symbol('READ_FAILED');

/** Returns a Map from each key to its text, to null if it is missing, or to READ_FAILED. */
export async function readTexts(storage, keys) {
  if (keys.length === 0) {
    return new Map();
  }
  try {
    const texts = new Map(await storage.multiGet(keys));
    return new Map(keys.map((key) => [key, texts.get(key) ?? null]));
  } catch {
    // One oversized or failing key rejects a whole multiGet, so isolate it.
    return new Map(await Promise.all(keys.map(async (key) => [key, await readText(storage, key)])));
  }
}

export async function readText(storage, key) {
  try {
    return (await storage.getItem(key)) ?? null;
  } catch {
    return READ_FAILED;
  }
}

/** Returns undefined if text is not valid JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
