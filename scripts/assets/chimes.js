const SAMPLE_RATE_HZ = 22050;
const DURATION_SECONDS = 1.5;
const ATTACK_SECONDS = 0.006;
const FADE_OUT_SECONDS = 0.3;
const PEAK_AMPLITUDE = 0.8;
const BYTES_PER_SAMPLE = 2;

/** A struck bar: the higher partials are quieter and decay faster. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySeconds: 0.38 },
  { frequencyRatio: 2, gain: 0.22, decaySeconds: 0.2 },
  { frequencyRatio: 4, gain: 0.1, decaySeconds: 0.07 },
];

/** Break falls through an A major triad; focus rises by a fifth. Keys are Android resource names. */
const CHIMES = {
  break_chime: [
    { frequencyHz: 1318.51, startSeconds: 0, gain: 0.7 },
    { frequencyHz: 1108.73, startSeconds: 0.17, gain: 0.8 },
    { frequencyHz: 880, startSeconds: 0.34, gain: 1 },
  ],
  focus_chime: [
    { frequencyHz: 659.26, startSeconds: 0, gain: 0.85 },
    { frequencyHz: 987.77, startSeconds: 0.15, gain: 1 },
  ],
};

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function sampleNote(note, timeSeconds) {
  const elapsedSeconds = timeSeconds - note.startSeconds;
  if (elapsedSeconds < 0) return 0;
  const partialSamples = PARTIALS.map(
    ({ frequencyRatio, gain, decaySeconds }) =>
      gain *
      Math.exp(-elapsedSeconds / decaySeconds) *
      Math.sin(2 * Math.PI * note.frequencyHz * frequencyRatio * elapsedSeconds),
  );
  return note.gain * Math.min(1, elapsedSeconds / ATTACK_SECONDS) * sumValues(partialSamples);
}

function synthesizeSamples(notes) {
  const samples = Array.from({ length: SAMPLE_RATE_HZ * DURATION_SECONDS }, (_, index) => {
    const timeSeconds = index / SAMPLE_RATE_HZ;
    const fadeGain = Math.min(1, (DURATION_SECONDS - timeSeconds) / FADE_OUT_SECONDS);
    return fadeGain * sumValues(notes.map((note) => sampleNote(note, timeSeconds)));
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

/** Mono 16-bit linear PCM, which both platforms accept as a notification sound. */
function encodeWav(samples) {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round(sample * 32767), index * BYTES_PER_SAMPLE),
  );

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // linear PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28); // byte rate
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32); // block alignment
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34); // bit depth
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

function renderChimes() {
  return Object.entries(CHIMES).map(([name, notes]) => ({
    fileName: `${name}.wav`,
    content: encodeWav(synthesizeSamples(notes)),
  }));
}

module.exports = { renderChimes };
