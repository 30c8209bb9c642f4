/**
 * Returns syncNotifications(), which makes the notifier's pending set equal to getPlan().
 * Calls run one at a time, and calls made while one is queued share it. It never rejects: whatever
 * failed is retried by the next call. getPlan returns null to leave the pending set unchanged.
 */
export function createNotificationSync(notifier, getPlan) {
  // Empty at launch, so the first sync reschedules everything: an Android force-stop cancels
  // alarms that the notifier still lists.
  const scheduledSignatures = new Map();
  let latestSync = Promise.resolve();
  let isSyncQueued = false;

  async function scheduleNotification(request) {
    const { id, fireAt, title, body, options } = request;
    scheduledSignatures.delete(id);
    await notifier.schedule(id, fireAt, title, body, options);
    scheduledSignatures.set(id, JSON.stringify(request));
  }

  async function applyPlan() {
    isSyncQueued = false;
    const pendingIds = await notifier.getScheduledIds();
    const plan = getPlan();
    if (plan === null) {
      return;
    }
    const plannedIds = new Set(plan.map(({ id }) => id));
    const obsoleteIds = pendingIds.filter((id) => !plannedIds.has(id));
    const changedRequests = plan.filter(
      (request) =>
        !pendingIds.includes(request.id) ||
        scheduledSignatures.get(request.id) !== JSON.stringify(request),
    );
    // Cancel first, so that the pending count never exceeds the plan's limit.
    await Promise.allSettled(obsoleteIds.map((id) => notifier.cancel(id)));
    await Promise.allSettled(changedRequests.map(scheduleNotification));
    for (const id of scheduledSignatures.keys()) {
      if (!plannedIds.has(id)) {
        scheduledSignatures.delete(id);
      }
    }
  }

  return function syncNotifications() {
    if (!isSyncQueued) {
      isSyncQueued = true;
      latestSync = Promise.allSettled([latestSync.then(applyPlan)]);
    }
    return latestSync;
  };
}
