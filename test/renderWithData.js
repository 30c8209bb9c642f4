import { SECOND_MS } from '../constants/time';
import { buildHabits, buildRun } from './builders';
import { renderApp } from './renderApp';

export const HISTORY_DATE = '2027-01-04';

/** Opens Settings with two habits, one full day of history and a start time of 08:00. */
export async function renderWithData() {
  const habits = buildHabits('Stretch', { id: 'Walk', name: 'Walk', reminderTime: '15:00' });
  const { days } = buildRun({ date: HISTORY_DATE, untilTime: '18:00', habits });
  const app = await renderApp({
    route: '/settings',
    settings: { startTime: '08:00' },
    habits,
    days: Object.values(days),
  });

  /** Presses name and runs the timers between the batches of a data action. */
  async function pressAndWait(name) {
    await app.press(name);
    await app.advanceTime(SECOND_MS);
  }

  return { ...app, pressAndWait };
}

export async function saveBackup({ fileSystem, press, pressAndWait }) {
  await press(/^Save a backup/);
  await pressAndWait('Choose a folder');
  return fileSystem.getWrittenFiles()[0];
}

/** Saves a backup and returns to Settings; the file picker will return transformFile's result. */
export async function renderWithBackup(transformFile = (file) => file) {
  const app = await renderWithData();
  const { fileName, text } = await saveBackup(app);
  await app.press('Done');
  app.fileSystem.setPickedFile(transformFile({ name: fileName, text }));
  return app;
}
