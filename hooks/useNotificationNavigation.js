import { router } from 'expo-router';
import { useEffect } from 'react';
import { NotificationTopic } from '../constants/notifications';
import { useActions, useAppStore } from '../context/StoreContext';

const ROUTE_BY_TOPIC = {
  [NotificationTopic.DAY]: '/',
  [NotificationTopic.HABIT]: '/habits',
  [NotificationTopic.TEST]: '/settings',
};

/** Opens the tab of a tapped notification. Call it where the tabs are mounted. */
export function useNotificationNavigation() {
  const topic = useAppStore((state) => state.openedTopic);
  const { clearOpenedTopic } = useActions();

  useEffect(() => {
    if (topic === null) {
      return;
    }
    clearOpenedTopic();
    if (router.canDismiss()) {
      router.dismissTo(ROUTE_BY_TOPIC[topic]);
    } else {
      router.navigate(ROUTE_BY_TOPIC[topic]);
    }
  }, [topic, clearOpenedTopic]);
}
