import { selectionAsync } from 'expo-haptics';
import { BackHandler, Linking } from 'react-native';
import {
  nativeBackButton,
  nativeHaptics,
  nativeLinkOpener,
  nativePreferences,
} from '../../../src/state/native/nativeSystemServices';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function mockBackHandlers() {
  const handlers = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    const pressBack = () => handler({} as never);
    handlers.add(pressBack);
    return { remove: () => handlers.delete(pressBack) };
  });
  return handlers;
}

test('getItem gives null for a missing key', async () => {
  expect(await nativePreferences.getItem('missing')).toBeNull();
});

test('getItem gives the value that setItem stored', async () => {
  await nativePreferences.setItem('statusFilter', 'quoted');
  expect(await nativePreferences.getItem('statusFilter')).toBe('quoted');
});

test('openUrl opens the URL without consulting canOpenURL', async () => {
  await nativeLinkOpener.openUrl('tel:2395550100');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:2395550100');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('openUrl rejects when no app opens the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));
  await expect(nativeLinkOpener.openUrl('tel:2395550100')).rejects.toThrow('No Activity found');
});

test('interceptPresses calls the listener and consumes the press', () => {
  const handlers = mockBackHandlers();
  const listener = jest.fn();
  nativeBackButton.interceptPresses(listener);
  expect([...handlers].map((pressBack) => pressBack())).toEqual([true]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the function that interceptPresses returns removes the handler', () => {
  const handlers = mockBackHandlers();
  const stopIntercepting = nativeBackButton.interceptPresses(jest.fn());
  stopIntercepting();
  expect(handlers.size).toBe(0);
});

test("playKeyPress handles the vibrator's rejection", () => {
  const rejection = Promise.reject(new Error('no vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(selectionAsync).mockReturnValue(rejection);
  nativeHaptics.playKeyPress();
  expect(catchSpy).toHaveBeenCalledTimes(1);
});
