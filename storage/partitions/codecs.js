import { DEFAULT_SETTINGS } from '../../constants/settings';
import { PartitionType, parsePartitionName } from '../keys';
import { parseJson } from '../readTexts';
import { isObject } from '../records/fields';
import { parseHabits } from '../records/habits';
import { parsePhases, parseRuns, parseTimer } from '../records/history';
import { parseSettings } from '../records/settings';
import { manualCompletionsCodec, summariesCodec } from './monthCodecs';

// A codec is { fallback, decode(json, period) -> { value, isValid }, encode?(value) -> json }.
// For invalid json, value holds whatever was readable.

function createListCodec(parseRecords) {
  return {
    fallback: [],
    decode(json, period) {
      const { records, isValid } = parseRecords(json, period);
      return { value: records, isValid };
    },
  };
}

function decodeSettings(json) {
  const { settings, isValid } = parseSettings(json);
  return { value: settings, isValid };
}

function decodeTimer(json) {
  const timer = parseTimer(json);
  return { value: timer, isValid: timer !== null || json === null };
}

function isDataPartitionName(name) {
  const { type } = parsePartitionName(name);
  return type !== PartitionType.JOURNAL && Object.values(PartitionType).includes(type);
}

function decodeJournal(json) {
  const isValid = isObject(json) && Object.keys(json).every(isDataPartitionName);
  return { value: isValid ? json : {}, isValid };
}

const CODECS = {
  [PartitionType.SETTINGS]: { fallback: DEFAULT_SETTINGS, decode: decodeSettings },
  [PartitionType.HABITS]: createListCodec(parseHabits),
  [PartitionType.TIMER]: { fallback: null, decode: decodeTimer },
  [PartitionType.JOURNAL]: { fallback: {}, decode: decodeJournal },
  [PartitionType.RUNS]: createListCodec(parseRuns),
  [PartitionType.PHASES]: createListCodec(parsePhases),
  [PartitionType.MANUAL_COMPLETIONS]: manualCompletionsCodec,
  [PartitionType.SUMMARIES]: summariesCodec,
};

export function encodePartition(name, value) {
  const { encode } = CODECS[parsePartitionName(name).type];
  return JSON.stringify(encode ? encode(value) : value);
}

/** Returns { value, isValid }. text is null for a missing key, which is valid. */
export function decodePartition(name, text) {
  const { type, period } = parsePartitionName(name);
  const { fallback, decode } = CODECS[type];
  return text === null ? { value: fallback, isValid: true } : decode(parseJson(text), period);
}
