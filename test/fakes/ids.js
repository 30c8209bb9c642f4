function generateHexDigits(digitCount) {
  return Array.from({ length: digitCount }, () => Math.floor(Math.random() * 16).toString(16)).join(
    '',
  );
}

/** Random rather than sequential, so ids stay unique when a relaunch reuses the same storage. */
export function createFakeId() {
  return [8, 4, 4, 4, 12].map(generateHexDigits).join('-');
}
