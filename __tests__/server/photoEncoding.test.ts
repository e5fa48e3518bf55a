import sharp from 'sharp';
import { expectFailure, startTestApi } from './support/testApi';
import { createImage, publishPhoto } from './support/testPhotos';

let client;
let token;

beforeEach(async () => {
  const api = await startTestApi();
  client = api.client;
  token = await api.signIn();
});

async function getServedMetadata(image) {
  const { photoUrl } = await publishPhoto(
    client,
    token,
    await image.toBuffer(),
  );
  return sharp(Buffer.from(await client.downloadPhoto(photoUrl))).metadata();
}

test.each(['png', 'webp'])('converts %s to JPEG', async format => {
  const metadata = await getServedMetadata(createImage().toFormat(format));

  expect(metadata.format).toBe('jpeg');
});

test('drops EXIF data', async () => {
  const image = createImage()
    .jpeg()
    .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });

  expect((await getServedMetadata(image)).exif).toBeUndefined();
});

test('applies the EXIF orientation', async () => {
  const image = createImage(40, 30).jpeg().withMetadata({ orientation: 6 });

  expect(await getServedMetadata(image)).toMatchObject({
    width: 30,
    height: 40,
  });
});

test('scales a photo of 25 megapixels down', async () => {
  const metadata = await getServedMetadata(createImage(5000, 5000).jpeg());

  expect(metadata).toMatchObject({ width: 1280, height: 1280 });
});

test('refuses a photo above 25 megapixels', async () => {
  const jpegBytes = await createImage(5001, 5000).jpeg().toBuffer();

  await expectFailure(client.uploadPhoto(token, jpegBytes), 'tooLarge');
});

test.each([
  ['text', 'not an image'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s that is labelled as JPEG', async (_format, content) => {
  await expectFailure(
    client.uploadPhoto(token, Buffer.from(content)),
    'invalidImage',
  );
});

test('refuses a truncated JPEG', async () => {
  const jpegBytes = await createImage(800, 800).jpeg().toBuffer();

  await expectFailure(
    client.uploadPhoto(token, jpegBytes.subarray(0, 1000)),
    'invalidImage',
  );
});
