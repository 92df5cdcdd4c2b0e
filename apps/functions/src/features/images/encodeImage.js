import {
  assertImageSize,
  DomainError,
  ERROR_CODE,
  IMAGE_KIND,
  IMAGE_LIMITS,
  IMAGE_MAX_SIDE,
} from '@podmoga/domain';

const INPUT_FORMATS = ['jpeg', 'png', 'webp'];

// The last step fits both byte limits even for pure noise.
const COMPRESSION_STEPS = [
  { scale: 1, quality: 80 },
  { scale: 1, quality: 55 },
  { scale: 0.75, quality: 50 },
  { scale: 0.5, quality: 40 },
];

async function compressJpeg(source, { side, fit, maxBytes }) {
  let jpeg;
  for (const { scale, quality } of COMPRESSION_STEPS) {
    jpeg = await source
      .clone()
      .resize(side * scale, side * scale, { fit, withoutEnlargement: true })
      .jpeg({ quality })
      .toBuffer();
    if (jpeg.length <= maxBytes) break;
  }
  return jpeg;
}

function throwInvalidImage() {
  throw new DomainError(ERROR_CODE.IMAGE_INVALID);
}

/**
 * Re-encodes an upload as an upright JPEG. sharp writes no metadata, so EXIF and GPS are dropped.
 * @param {Buffer} bytes
 * @param {string} kind An `IMAGE_KIND` value.
 * @returns {Promise<{image: Buffer, thumbnail: Buffer | null}>} The byte fields of an `images`
 *   document. An identity document has no thumbnail.
 */
export async function encodeImage(bytes, kind) {
  if (bytes.length === 0) throwInvalidImage();
  // Every function loads this module, and only uploads should pay for sharp's native library.
  const { default: sharp } = await import('sharp');

  const source = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  // metadata() reads only the header, so an oversized image is refused before any decoding.
  const { format, width, height } = await source.metadata().catch(throwInvalidImage);
  if (!INPUT_FORMATS.includes(format)) throwInvalidImage();
  assertImageSize({ pixelCount: width * height });

  const image = await compressJpeg(source.flatten({ background: 'white' }), {
    side: IMAGE_MAX_SIDE[kind],
    fit: 'inside',
    maxBytes: IMAGE_LIMITS.STORED_MAX_BYTES,
  }).catch(throwInvalidImage);
  if (kind === IMAGE_KIND.IDENTITY_DOCUMENT) return { image, thumbnail: null };

  const thumbnail = await compressJpeg(sharp(image), {
    side: IMAGE_LIMITS.THUMBNAIL_SIDE,
    fit: 'cover',
    maxBytes: IMAGE_LIMITS.THUMBNAIL_MAX_BYTES,
  });
  return { image, thumbnail };
}
