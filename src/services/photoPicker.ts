import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

const MAX_PHOTO_WIDTH_PX = 1024;
const JPEG_QUALITY = 0.8;

type PhotoPickResult =
  | { status: 'picked'; jpegBytes: Uint8Array }
  | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  pickPhoto(source: 'gallery' | 'camera'): Promise<PhotoPickResult>;
}

/** Encoding the pixels anew drops EXIF data, the location included. */
async function encodeJpeg(asset: ImagePickerAsset): Promise<Uint8Array> {
  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({ width: Math.min(asset.width, MAX_PHOTO_WIDTH_PX) })
    .renderAsync();
  const { uri } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return new File(uri).bytes();
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (
      source === 'camera' &&
      !(await requestCameraPermissionsAsync()).granted
    ) {
      return { status: 'denied' };
    }
    const launchPicker =
      source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: 'images' });
    return assets
      ? { status: 'picked', jpegBytes: await encodeJpeg(assets[0]) }
      : { status: 'cancelled' };
  },
};
