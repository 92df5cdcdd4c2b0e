import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { encodeImage } from './encodeImage.js';

function createNoise(width, height) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

function createCanvas(width, height, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

test('makes an 8 MB portrait JPEG with GPS upright, smaller and free of metadata', async () => {
  const photo = await createNoise(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 45/1 7/1' } })
    .jpeg({ quality: 85 })
    .toBuffer();
  expect(photo.length).toBeGreaterThan(8_000_000);

  const { image } = await encodeImage(photo, 'profile_photo');

  const { width, height, exif, orientation } = await sharp(image).metadata();
  expect({ width, height, exif, orientation }).toEqual({ width: 768, height: 1024 });
});

test('fits incompressible noise into one document and a 20 KB thumbnail', async () => {
  const noise = await createNoise(1600, 1600).png({ compressionLevel: 0 }).toBuffer();
  const { image, thumbnail } = await encodeImage(noise, 'certificate');
  expect(image.length).toBeLessThanOrEqual(900_000);
  expect(thumbnail.length).toBeLessThanOrEqual(20_000);
});

test('puts a transparent PNG on white without enlarging it', async () => {
  const screenshot = await createCanvas(300, 600, 'transparent').png().toBuffer();
  const { image } = await encodeImage(screenshot, 'certificate');
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  expect([info.width, info.height, data[0]]).toEqual([300, 600, 255]);
});

test('refuses an image over the pixel limit', async () => {
  const jpeg = await createCanvas(16, 16).jpeg().toBuffer();
  // The frame header holds the height and the width, 5 and 7 bytes after its marker.
  const headerIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(10_000, headerIndex + 5);
  jpeg.writeUInt16BE(10_000, headerIndex + 7);
  await expect(encodeImage(jpeg, 'certificate')).rejects.toMatchObject({ code: 'image_too_large' });
});

test.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['a text file', async () => Buffer.from('Это не фотография')],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'a truncated JPEG',
    async () => (await createNoise(200, 200).jpeg().toBuffer()).subarray(0, 5000),
  ],
])('refuses %s', async (_name, createBytes) => {
  await expect(encodeImage(await createBytes(), 'certificate')).rejects.toMatchObject({
    code: 'image_invalid',
  });
});
