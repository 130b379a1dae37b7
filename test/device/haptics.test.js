import { nativeModules, setPlatform } from './support/nativeModules';

import { haptics } from '../../src/device/haptics';

describe.each([
  ['ios', 'playSelection', 'selectionAsync', []],
  ['ios', 'playImpact', 'impactAsync', ['light']],
  ['android', 'playSelection', 'performHapticsAsync', ['clock-tick']],
  ['android', 'playImpact', 'performHapticsAsync', ['long-press']],
])('on %s, %s', (platform, methodName, nativeName, expectedArguments) => {
  // Node ends the test process on an unhandled rejection.
  test(`calls ${nativeName} and ignores its rejection`, async () => {
    setPlatform(platform);
    const nativeFunction = nativeModules.ExpoHaptics[nativeName];
    nativeFunction.mockRejectedValue(new Error('Haptics are not supported'));

    haptics[methodName]();
    await new Promise(setImmediate);

    expect(nativeFunction.mock.calls).toEqual([expectedArguments]);
  });
});
