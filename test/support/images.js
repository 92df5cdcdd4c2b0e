import sharp from 'sharp';

/**
 * @param {{width?: number, height?: number}} [size]
 * @returns {Promise<Buffer>} A JPEG of one colour.
 */
export function createJpeg({ width = 600, height = 800 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'skyblue' } })
    .jpeg()
    .toBuffer();
}
