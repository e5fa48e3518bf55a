import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

const MAX_PHOTO_SIDE_PX = 1024;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'gallery' | 'camera';

/** A picked photo is text in memory, so a draft can hold it without a file. */
export type PhotoPickResult =
  { status: 'picked'; jpegBase64: string } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** The result of a `pickPhoto` during which Android destroyed the activity. */
  recoverPhoto(): Promise<PhotoPickResult>;
}

/** Encoding the pixels anew drops EXIF data, the location included. */
export async function encodeJpeg(
  sourceUri: string,
): Promise<{ uri: string; jpegBase64: string }> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker can report a size of 0, so the decoded image is measured.
  const original = await context.renderAsync();
  const longerSide = original.width >= original.height ? 'width' : 'height';
  const resized = await context
    .resize({ [longerSide]: Math.min(original[longerSide], MAX_PHOTO_SIDE_PX) })
    .renderAsync();
  const { uri, base64 } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  [context, original, resized].forEach(nativeObject => nativeObject.release());
  if (!base64) {
    throw new Error('saveAsync returned no base64 data');
  }
  return { uri, jpegBase64: base64 };
}

async function readPickerResult(
  result: ImagePickerResult,
): Promise<PhotoPickResult> {
  if (result.canceled) {
    return { status: 'cancelled' };
  }
  const cacheFile = new File(result.assets[0].uri);
  try {
    const { uri, jpegBase64 } = await encodeJpeg(cacheFile.uri);
    new File(uri).delete();
    return { status: 'picked', jpegBase64 };
  } finally {
    cacheFile.delete();
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's gallery picker needs no permission.
    if (
      source === 'camera' &&
      !(await requestCameraPermissionsAsync()).granted
    ) {
      return { status: 'denied' };
    }
    const launchPicker =
      source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return readPickerResult(await launchPicker({ mediaTypes: 'images' }));
  },
  async recoverPhoto() {
    const result = await getPendingResultAsync();
    return result && 'canceled' in result
      ? readPickerResult(result)
      : { status: 'cancelled' };
  },
};
