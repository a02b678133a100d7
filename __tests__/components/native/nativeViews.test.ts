const mockEvaluateLibrary = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@react-three/fiber/native', () => mockEvaluateLibrary('fiber'));
jest.mock('react-native-vision-camera', () => mockEvaluateLibrary('vision-camera'));

function loadNativeViews(platform: string) {
  jest.resetModules();
  jest.replaceProperty(require('react-native').Platform, 'OS', platform);
  return require('../../../src/components/native/nativeViews').nativeViews;
}

test('loading nativeViews evaluates neither the camera library nor fiber', () => {
  loadNativeViews('ios');
  expect(mockEvaluateLibrary).not.toHaveBeenCalled();
});

test.each([
  ['android', 'AndroidDatePicker'],
  ['ios', 'IosDatePicker'],
])('the date picker on %s is %s', (platform, expectedName) => {
  expect(loadNativeViews(platform).DatePicker.name).toBe(expectedName);
});
