import { File, Paths } from 'expo-file-system';

import { photoFiles } from './photoFiles';

const PHOTO_BYTES = new Uint8Array([255, 216, 255]);

function createPickerFile() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write(PHOTO_BYTES);
  return file;
}

test('a saved photo outlasts its file in the cache directory', async () => {
  const pickerFile = createPickerFile();
  await photoFiles.save('key-1', pickerFile.uri);
  pickerFile.delete();
  expect(await photoFiles.readBytes(photoFiles.getUri('key-1'))).toEqual(PHOTO_BYTES);
});

test('saved photos are in the document directory', () => {
  expect(photoFiles.getUri('key-2').startsWith(Paths.document.uri)).toBe(true);
});

test('removing a photo twice is harmless', async () => {
  await photoFiles.save('key-3', createPickerFile().uri);
  await photoFiles.remove('key-3');
  await photoFiles.remove('key-3');
  expect(new File(photoFiles.getUri('key-3')).exists).toBe(false);
});
