import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { TextInput } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's TextInput mock lacks this method of the real component.
Object.assign(TextInput.prototype, { setSelection: jest.fn() });
