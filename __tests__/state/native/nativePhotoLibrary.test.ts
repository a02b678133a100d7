import { type ImagePickerResponse, launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoLibrary } from '../../../src/state/native/nativePhotoLibrary';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

function pickWithResponse(response: ImagePickerResponse, allowsMultiple = true) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return nativePhotoLibrary.pickImages({ allowsMultiple });
}

test('pickImages resolves with plain paths', async () => {
  const assets = [{ uri: 'file:///tmp/a.jpg' }, { uri: 'file:///tmp/b%201.png' }];
  expect(await pickWithResponse({ assets })).toEqual(['/tmp/a.jpg', '/tmp/b 1.png']);
});

test.each([
  [true, 0],
  [false, 1],
])('allowsMultiple %s sets selectionLimit %d', async (allowsMultiple, selectionLimit) => {
  await pickWithResponse({ assets: [] }, allowsMultiple);
  expect(launchImageLibrary).toHaveBeenLastCalledWith({ mediaType: 'photo', selectionLimit });
});

test('pickImages is empty when cancelled', async () => {
  expect(await pickWithResponse({ didCancel: true })).toEqual([]);
});

test('pickImages rejects when the response has an errorCode', async () => {
  const result = pickWithResponse({ errorCode: 'others', errorMessage: 'Unsupported file type' });
  await expect(result).rejects.toThrow('failed with others: Unsupported file type');
});
