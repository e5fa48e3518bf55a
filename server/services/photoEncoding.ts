import sharp from 'sharp';
import { ApiError } from '../ApiError';

const MAX_MEGAPIXELS = 25;
const MAX_OUTPUT_SIZE_PX = 1280;
const JPEG_QUALITY = 80;

export const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

// libvips selects a decoder by content, so all others (SVG, TIFF…) are disabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});

function throwInvalidImage(): never {
  throw new ApiError(
    'invalidImage',
    'The body is not a JPEG, PNG or WebP image',
  );
}

/** Encoding the pixels anew drops all metadata, the location included. */
export async function reencodePhoto(imageBytes: Buffer): Promise<Buffer> {
  // Reads only the header.
  const { width, height } = await sharp(imageBytes, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError(
      'tooLarge',
      `The image exceeds ${MAX_MEGAPIXELS} megapixels`,
    );
  }
  return sharp(imageBytes, { autoOrient: true })
    .resize(MAX_OUTPUT_SIZE_PX, MAX_OUTPUT_SIZE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwInvalidImage);
}
