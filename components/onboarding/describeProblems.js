const DESCRIPTIONS_BY_KIND = {
  habits: {
    icon: 'sprout',
    title: 'Your habits',
    consequence: 'History stays, but a lost habit will show as “Deleted habit”.',
  },
  settings: {
    icon: 'settings',
    title: 'Your settings',
    consequence: 'Anything lost goes back to its default.',
  },
  history: {
    icon: 'history',
    title: 'Some recent history',
    consequence: 'Some sessions and completions may be missing from your stats.',
  },
  journal: {
    icon: 'pencil',
    title: 'Your last change',
    consequence: 'The last thing you did before the app closed may be missing.',
  },
  manifest: {
    icon: 'archive',
    title: 'The index of your data',
    consequence: 'Interlude will rebuild it from everything it can find.',
  },
};

/** Returns one { icon, title, consequence } for each kind of storage problem in problems. */
export function describeProblems(problems) {
  return Object.entries(DESCRIPTIONS_BY_KIND)
    .filter(([kind]) => problems.some((problem) => problem.kind === kind))
    .map(([, description]) => description);
}
