import { COLLECTION } from '@podmoga/domain';

/** @typedef {import('@podmoga/domain').ReportSnapshot} ReportSnapshot */

/**
 * @param {Partial<ReportSnapshot>} fields
 * @returns {ReportSnapshot} With its keys in one order, so that equal content has an equal hash.
 */
export function buildSnapshot({
  title = '',
  text = '',
  photo = null,
  rating = null,
  reply = null,
}) {
  return { title, text, photo, rating, reply };
}

/**
 * @param {Array<string | null | undefined>} paragraphs
 * @returns {string} Those that are not empty, separated by blank lines.
 */
export function joinParagraphs(paragraphs) {
  return paragraphs.filter(Boolean).join('\n\n');
}

/**
 * A replaced photo is deleted and a hidden one is not served, so the snapshot holds its own copy.
 * @param {(path: string) => Promise<object | null>} readPath
 * @param {{displayName: string}} user
 * @param {object | null} profile `null` gives the name alone.
 * @returns {Promise<ReportSnapshot>}
 */
export async function readProfileSnapshot(readPath, { displayName: title }, profile) {
  if (!profile) return buildSnapshot({ title });
  const { about, skills, education, hobbies, citizenship, photoUrl } = profile;
  const image = photoUrl && (await readPath(`${COLLECTION.IMAGES}/${photoUrl}`));
  return buildSnapshot({
    title,
    text: joinParagraphs([about, skills.join(', '), education, hobbies, citizenship]),
    photo: image?.thumbnail.toString('base64'),
  });
}

/**
 * @param {{title: string, description: string}} vacancy
 * @returns {ReportSnapshot}
 */
export function buildVacancySnapshot({ title, description }) {
  return buildSnapshot({ title, text: description });
}

/**
 * @param {{text: string, rating: number, reply: string | null}} review
 * @returns {ReportSnapshot}
 */
export function buildReviewSnapshot({ text, rating, reply }) {
  return buildSnapshot({ text, rating, reply });
}
