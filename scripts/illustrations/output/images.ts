// Encodes renders as transparent WebP.
import sharp from 'sharp';
import { CHANNEL_COUNT, type FrameBuffer } from '../render/frameBuffer';
import type { PoseRender } from '../render/renderExercise';
import type { Pictures } from './pictureFiles';
import { cropThumbnail } from './thumbnailCrop';

const POSE_SIZE_PX = 640;
const THUMBNAIL_SIZE_PX = 288;
const WEBP_OPTIONS = { quality: 80, smartSubsample: true };
// Few alpha levels suffice for edges, but show as bands in a cropBelowCm fade.
const ALPHA_QUALITY = { edges: 70, fade: 75 };

export async function encodePictures(renders: PoseRender[]): Promise<Pictures> {
  const { camera, thumbnailPoseIndex = renders.length - 1 } =
    renders[0].scene.exercise;
  const alphaQuality =
    camera.cropBelowCm === undefined ? ALPHA_QUALITY.edges : ALPHA_QUALITY.fade;
  const thumbnail = cropThumbnail(renders[thumbnailPoseIndex]);
  return {
    poses: await Promise.all(
      renders.map(({ buffer }) =>
        encodeImage(buffer, POSE_SIZE_PX, alphaQuality),
      ),
    ),
    thumbnail: await encodeImage(thumbnail, THUMBNAIL_SIZE_PX, alphaQuality),
  };
}

function encodeImage(
  { rgba, sizePx }: FrameBuffer,
  maxSizePx: number,
  alphaQuality: number,
): Promise<Buffer> {
  return sharp(rgba, {
    raw: { width: sizePx, height: sizePx, channels: CHANNEL_COUNT },
  })
    .resize({ width: maxSizePx, withoutEnlargement: true })
    .webp({ ...WEBP_OPTIONS, alphaQuality })
    .toBuffer();
}
