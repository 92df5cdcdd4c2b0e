import { VERIFICATION_PHOTO } from '@podmoga/domain';
import sharp from 'sharp';

function escapeXml(text) {
  return text.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A square of 100 units with the person's profile photo, or with a silhouette. */
function drawFace(portrait, transform) {
  const face = portrait
    ? `<image width="100" height="100" href="data:image/jpeg;base64,${portrait.toString('base64')}"/>`
    : `<rect width="100" height="100" fill="#CFE3F1"/><circle cx="50" cy="40" r="20" fill="#8FA9BD"/>
       <path d="M14 100a36 36 0 0 1 72 0z" fill="#8FA9BD"/>`;
  return `<g transform="${transform}">${face}</g>`;
}

/** A card of 500 by 320 units that resembles no real document. */
function drawCard({ portrait, displayName, birthYear, passportMasked }, transform) {
  return `<g transform="${transform}" font-family="sans-serif" font-size="28" fill="#334155">
    <rect width="500" height="320" rx="20" fill="#FBF3EC"/>
    <text x="30" y="60" font-size="34" font-weight="bold" fill="#BE123C">ОБРАЗЕЦ · SPECIMEN</text>
    ${drawFace(portrait, 'translate(30 100) scale(1.8)')}
    <text x="235" y="140" font-weight="bold">${escapeXml(displayName)}</text>
    <text x="235" y="195">01.01.${birthYear ?? 1990}</text>
    <text x="235" y="250">00 00 00${passportMasked ?? '0000'}</text>
  </g>`;
}

/**
 * Draws one photo of a demo identity check.
 * @param {string} photo A `VERIFICATION_PHOTO` value.
 * @param {{portrait: Buffer | null, displayName: string, birthYear: number | null, passportMasked: string | null}} person
 * @returns {Promise<Buffer>} A JPEG.
 */
export function drawDocumentPhoto(photo, person) {
  const scene = {
    [VERIFICATION_PHOTO.PASSPORT]: drawCard(person, 'translate(25 224) scale(1.1)'),
    [VERIFICATION_PHOTO.SELFIE]: drawFace(person.portrait, 'translate(-100 0) scale(8)'),
    [VERIFICATION_PHOTO.SELFIE_WITH_ID]:
      drawFace(person.portrait, 'translate(-100 0) scale(8)') +
      drawCard(person, 'translate(120 540) scale(0.72)'),
  }[photo];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="600" height="800" fill="#7A6552"/>${scene}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
