/** Has no failure mode, because the real adapter never throws or rejects. */
export function createFakeSoundAndHaptics() {
  const playedChimes = [];
  const playedHaptics = [];

  return {
    async playChime(kind) {
      playedChimes.push(kind);
    },
    async playHaptic(haptic) {
      playedHaptics.push(haptic);
    },

    getPlayedChimes: () => [...playedChimes],
    getPlayedHaptics: () => [...playedHaptics],
  };
}
