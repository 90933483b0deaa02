import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { pickPhoto } from './photoPicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

function selectPhoto({ reportedSize, decodedSize = reportedSize }) {
  const image = {
    ...decodedSize,
    release: jest.fn(),
    saveAsync: async () => ({ uri: 'file:///resized.jpg' }),
  };
  const context = {
    release: jest.fn(),
    renderAsync: async () => image,
    resize: jest.fn(() => context),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.heic', ...reportedSize }],
  });
  return context;
}

test('the long edge is chosen from the decoded image, not from the reported size', async () => {
  const context = selectPhoto({
    reportedSize: { width: 4032, height: 3024 },
    decodedSize: { width: 3024, height: 4032 },
  });
  await pickPhoto('library');
  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
});

test('a huge pixel count is refused before decoding', async () => {
  selectPhoto({ reportedSize: { width: 20_000, height: 20_000 } });
  await expect(pickPhoto('library')).rejects.toMatchObject({ reason: 'IMAGE_TOO_MANY_PIXELS' });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test('cancelling returns null', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await expect(pickPhoto('library')).resolves.toBeNull();
});

test('the library opens without a permission request', async () => {
  selectPhoto({ reportedSize: { width: 800, height: 600 } });
  await expect(pickPhoto('library')).resolves.toMatchObject({ uri: 'file:///resized.jpg' });
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('a denied camera permission is CAMERA_DENIED', async () => {
  await expect(pickPhoto('camera')).rejects.toMatchObject({ reason: 'CAMERA_DENIED' });
});
