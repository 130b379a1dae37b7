import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';

import type { AppEvents } from '../types/device';

export const appEvents: AppEvents = {
  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  subscribeToLinks: (listener) => {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const linkUri = response?.notification.request.content.data?.linkUri;
      if (typeof linkUri !== 'string') return;
      // Otherwise the next subscriber in this process would receive the same tap.
      Notifications.clearLastNotificationResponse();
      listener(linkUri);
    }

    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => listener(url)),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    handleResponse(Notifications.getLastNotificationResponse());
    void Linking.getInitialURL().then((url) => url && listener(url));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
