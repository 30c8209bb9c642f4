import { DataActionStatus } from '../../constants/backup';
import { toTimeMs } from '../../test/builders';
import {
  buildStorage,
  disposeAll,
  launchStore,
  launchWithNotifications,
  waitForWrites,
} from '../../test/storageHarness';

afterEach(disposeAll);

describe('deleteAllData', () => {
  async function deleteAndListKeys({ actions, storage }, whileDeleting) {
    const deleting = actions.deleteAllData();
    whileDeleting?.();
    await deleting;
    await actions.retrySave();
    return Object.keys(storage.getEntries());
  }

  test('removes every key, corrupt copies included', async () => {
    const app = await launchStore(buildStorage(undefined, { 'g1:timerState': '[' }));

    expect(await deleteAndListKeys(app)).toEqual([]);
  });

  test('discards a change that was made while it ran', async () => {
    const app = await launchStore(buildStorage());

    expect(await deleteAndListKeys(app, app.actions.pauseTimer)).toEqual([]);
  });

  test('discards a failed save that was waiting for its retry', async () => {
    const app = await launchStore(buildStorage());
    app.storage.rejectWrites();
    app.actions.pauseTimer();
    await waitForWrites();
    app.storage.clearFaults();

    expect(await deleteAndListKeys(app)).toEqual([]);
  });

  test('works on a full disk', async () => {
    const app = await launchStore(buildStorage());
    jest.spyOn(app.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    expect(await deleteAndListKeys(app)).toEqual([]);
  });

  test('fails if storage rejects every change', async () => {
    const { actions, storage } = await launchStore(buildStorage());
    storage.rejectWrites();

    expect((await actions.deleteAllData()).status).toBe(DataActionStatus.FAILED);
  });

  test('returns to Onboarding', async () => {
    const { actions, getState } = await launchStore(buildStorage());

    await actions.deleteAllData();

    expect(getState()).toMatchObject({ settings: { onboarded: false }, habits: [], timer: null });
  });

  test('cancels a test alert', async () => {
    const { actions, notifier } = await launchWithNotifications();
    actions.sendTestAlert();

    await actions.deleteAllData();
    await waitForWrites();

    expect(notifier.getScheduledNotifications()).toEqual([]);
  });

  test('cancels pending notifications and dismisses delivered ones', async () => {
    const { actions, clock, notifier } = await launchWithNotifications();
    clock.setTime(toTimeMs('10:26'));
    expect(notifier.getDeliveredNotifications()).toHaveLength(1);

    await actions.deleteAllData();
    await waitForWrites();

    expect([
      ...notifier.getScheduledNotifications(),
      ...notifier.getDeliveredNotifications(),
    ]).toEqual([]);
  });
});
