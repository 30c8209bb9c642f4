import { saveCorruptCopy } from './corruptCopies';
import { FORMAT_VERSION, MANIFEST_KEY, PartitionType, parseStorageKey } from './keys';
import { ProblemCause, createProblem } from './problems';
import { READ_FAILED, parseJson, readText } from './readTexts';
import { isCount } from './records/fields';

export const FIRST_GENERATION = 1;

/** The keys that an interrupted restore or deletion leaves for the next launch to remove. */
export const Cleanup = { INACTIVE_GENERATIONS: 'inactiveGenerations', ALL: 'all' };

export function serializeManifest(activeGeneration, cleanup) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, activeGeneration, cleanup });
}

/** A restore writes settings last, so the highest generation with settings is complete. */
function inferActiveGeneration(keys) {
  const parsedKeys = keys.map(parseStorageKey).filter(Boolean);
  const settingsKeys = parsedKeys.filter(({ name }) => name === PartitionType.SETTINGS);
  if (settingsKeys.length > 0) {
    return Math.max(...settingsKeys.map(({ generation }) => generation));
  }
  const generations = new Set(parsedKeys.map(({ generation }) => generation));
  return generations.size > 0 ? Math.min(...generations) : FIRST_GENERATION;
}

/**
 * Returns { isNewerFormat, generation, needsWrite, problems, cleanup?, corruptText?,
 * isGenerationGuessed? }. A missing or unreadable manifest is rebuilt from the keys. Only a
 * rejected read is a problem, because it may hide a newer format.
 */
export async function loadManifest(services) {
  const text = await readText(services.storage, MANIFEST_KEY);
  const json = typeof text === 'string' ? parseJson(text) : undefined;
  const manifest = { isNewerFormat: false, needsWrite: false, problems: [] };
  if (isCount(json?.formatVersion) && json.formatVersion > FORMAT_VERSION) {
    return { ...manifest, isNewerFormat: true };
  }
  if (json?.formatVersion === FORMAT_VERSION && isCount(json.activeGeneration)) {
    const cleanup = Object.values(Cleanup).find((value) => value === json.cleanup);
    return { ...manifest, generation: json.activeGeneration, cleanup };
  }
  const readProblems = [createProblem(MANIFEST_KEY, ProblemCause.READ_FAILED)];
  try {
    const generation = inferActiveGeneration(await services.storage.getAllKeys());
    return {
      ...manifest,
      generation,
      needsWrite: true,
      corruptText: typeof text === 'string' ? text : undefined,
      problems: text === READ_FAILED ? readProblems : [],
    };
  } catch {
    return {
      ...manifest,
      generation: FIRST_GENERATION,
      isGenerationGuessed: true,
      problems: readProblems,
    };
  }
}

/** Stores a manifest that loadManifest rebuilt, after a copy of the corrupt one. */
export async function saveRebuiltManifest(services, manifest) {
  if (!manifest.needsWrite) {
    return;
  }
  if (manifest.corruptText !== undefined) {
    await saveCorruptCopy(services, MANIFEST_KEY, manifest.corruptText);
  }
  await services.storage.setItem(MANIFEST_KEY, serializeManifest(manifest.generation));
  manifest.needsWrite = false;
}
