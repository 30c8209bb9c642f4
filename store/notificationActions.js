import { NotificationAction, NotificationTopic } from '../constants/notifications';
import { SECOND_MS } from '../constants/time';
import { HabitResult } from '../constants/timer';
import { toDateKey } from '../utils/dateKeys';

const TEST_ALERT_DELAY_MS = 5 * SECOND_MS;

export function createNotificationActions({ store, services: { clock, notifier } }, dayActions) {
  /** A rejected read leaves the last known permission in place until the next foreground. */
  async function storePermission(permissionRead) {
    const [result] = await Promise.allSettled([permissionRead]);
    if (result.status === 'fulfilled') {
      store.setState({ permission: result.value });
    }
  }

  function recordDone(data, deliveredAtMs) {
    return data.topic === NotificationTopic.HABIT
      ? dayActions.completeHabitOnce({ habitId: data.habitId, date: toDateKey(deliveredAtMs) })
      : dayActions.answerBreak(data, HabitResult.DONE);
  }

  return {
    refreshPermission: () => storePermission(notifier.getPermission()),
    requestPermission: () => storePermission(notifier.requestPermission()),

    sendTestAlert: () => store.setState({ testAlertAtMs: clock.getNowMs() + TEST_ALERT_DELAY_MS }),

    async handleNotificationResponse({ action, data, deliveredAtMs }) {
      if (action === NotificationAction.DONE) {
        await recordDone(data, deliveredAtMs);
      }
      store.setState({ openedTopic: data.topic });
    },

    clearOpenedTopic: () => store.setState({ openedTopic: null }),
  };
}
