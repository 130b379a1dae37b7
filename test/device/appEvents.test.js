import { nativeModules } from './support/nativeModules';

import { AppState, Linking } from 'react-native';

import { appEvents } from '../../src/device/appEvents';

const { ExpoNotificationsEmitter } = nativeModules;
const LINK_URI = 'tillsince://dday/exam';
const listener = jest.fn();
const removeSubscription = jest.fn();

function buildResponse(content = { data: { linkUri: LINK_URI } }) {
  return { notification: { request: { content } } };
}

function tapNotification(content) {
  ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', buildResponse(content));
}

beforeEach(() => {
  jest.clearAllMocks();
  ExpoNotificationsEmitter.removeAllListeners('onDidReceiveNotificationResponse');
  AppState.addEventListener.mockReturnValue({ remove: removeSubscription });
  Linking.addEventListener.mockReturnValue({ remove: removeSubscription });
  Linking.getInitialURL.mockResolvedValue(null);
});

describe('subscribeToForeground', () => {
  test.each([
    ['active', 1],
    ['inactive', 0],
    ['background', 0],
  ])('on state %s calls the listener %i times', (state, expectedCallCount) => {
    appEvents.subscribeToForeground(listener);
    Object.fromEntries(AppState.addEventListener.mock.calls).change(state);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('returns a function that removes the subscription', () => {
    appEvents.subscribeToForeground(listener)();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});

describe('subscribeToLinks', () => {
  test.each([
    [LINK_URI, [[LINK_URI]]],
    [null, []],
  ])('with initial URL %s reports %j', async (initialUrl, expectedCalls) => {
    Linking.getInitialURL.mockResolvedValue(initialUrl);
    appEvents.subscribeToLinks(listener);
    await Linking.getInitialURL();

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  test('reports a link that arrives while the app runs', () => {
    appEvents.subscribeToLinks(listener);
    Object.fromEntries(Linking.addEventListener.mock.calls).url({ url: LINK_URI });

    expect(listener.mock.calls).toEqual([[LINK_URI]]);
  });

  test.each([
    ['an object, as on iOS', { data: { linkUri: LINK_URI } }, [[LINK_URI]]],
    ['JSON text, as on Android', { dataString: `{"linkUri":"${LINK_URI}"}` }, [[LINK_URI]]],
    ['null', { data: null }, []],
  ])('handles a tapped notification whose data is %s', (_description, content, expectedCalls) => {
    appEvents.subscribeToLinks(listener);
    tapNotification(content);

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  test('reports and clears the notification that launched the app', () => {
    ExpoNotificationsEmitter.getLastNotificationResponse.mockReturnValue(buildResponse());
    appEvents.subscribeToLinks(listener);

    expect(listener.mock.calls).toEqual([[LINK_URI]]);
    expect(ExpoNotificationsEmitter.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('returns a function that removes both subscriptions', () => {
    appEvents.subscribeToLinks(listener)();
    tapNotification();

    expect(listener).not.toHaveBeenCalled();
    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});
