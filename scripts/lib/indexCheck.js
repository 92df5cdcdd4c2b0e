import { readFile } from 'node:fs/promises';
import { resolveRoot } from './paths.js';
import { ScriptError } from './runScript.js';

/**
 * @typedef {object} Index A composite index in the format of firestore.indexes.json.
 * @property {string} collectionGroup
 * @property {string} queryScope
 * @property {Array<{fieldPath: string, order?: string, arrayConfig?: string}>} fields
 */

/** The fields by which the project's queries sort in ascending order: times and locations. */
const SORT_FIELD_PATTERN = /At$|^(geohash|lat|lng)$/;

const formatField = ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`;

/** Firestore appends `__name__` in the direction of the last field unless the index names it. */
function omitImplicitName(fields) {
  const [previous, last] = fields.slice(-2);
  const isImplicit =
    last.fieldPath === '__name__' && last.order === (previous.order ?? 'ASCENDING');
  return isImplicit ? fields.slice(0, -1) : fields;
}

/** Firestore merges indexes that share the sort fields and together hold the equality fields. */
function isServedByMerge(equalityFields, sortFields, candidates) {
  const coveredFields = candidates
    .filter((fields) => fields.slice(-sortFields.length).join() === sortFields.join())
    .map((fields) => fields.slice(0, -sortFields.length))
    .filter((prefix) => prefix.every((field) => equalityFields.includes(field)))
    .flat();
  return equalityFields.every((field) => coveredFields.includes(field));
}

/**
 * Firestore serves an equality-only query by merging single-field indexes. The report shows an
 * equality and an ascending order alike, so the last field's name decides between them.
 */
function isServedBySingleFields({ collectionGroup, queryScope, fields }, { fieldOverrides = [] }) {
  const hasOverride = ({ fieldPath }) =>
    fieldOverrides.some(
      (override) =>
        override.collectionGroup === collectionGroup && override.fieldPath === fieldPath,
    );
  return (
    queryScope === 'COLLECTION' &&
    !SORT_FIELD_PATTERN.test(fields.at(-1).fieldPath) &&
    fields.every((field) => field.order !== 'DESCENDING' && !hasOverride(field))
  );
}

function isDeclared(index, { indexes, fieldOverrides = [] }) {
  const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  );
  const candidates = [...indexes, ...singleFieldIndexes]
    .filter(({ collectionGroup }) => collectionGroup === index.collectionGroup)
    .filter(({ queryScope }) => queryScope === index.queryScope)
    .map(({ fields }) => fields.map(formatField));
  const fields = index.fields.map(formatField);

  if (candidates.some((candidate) => candidate.join() === fields.join())) return true;
  // The report does not say where the equality fields end, so try every position.
  return fields.some(
    (field, position) =>
      position > 0 &&
      isServedByMerge(fields.slice(0, position), fields.slice(position), candidates),
  );
}

/**
 * Lists the indexes in the emulator's usage report that an index configuration lacks.
 * @param {Array<{index: {name: string, queryScope: string, fields: Index['fields']}}>} reports
 * @param {{indexes: Index[], fieldOverrides?: object[]}} configuration
 * @returns {Index[]}
 */
export function findMissingIndexes(reports, configuration) {
  return reports
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.match(/collectionGroups\/([^/]+)/)[1],
      queryScope,
      fields: omitImplicitName(fields),
    }))
    .filter(
      (index) => !isServedBySingleFields(index, configuration) && !isDeclared(index, configuration),
    );
}

/**
 * Throws a ScriptError when a query since the emulator's start needs an index that
 * firestore.indexes.json lacks. The emulator runs such a query; production refuses it.
 * @param {string} projectId
 * @returns {Promise<void>}
 */
export async function assertIndexesDeclared(projectId) {
  const projectUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  const response = await fetch(
    `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) throw new ScriptError(`The index report failed with HTTP ${response.status}.`);
  const { reports = [] } = await response.json();
  const configuration = JSON.parse(await readFile(resolveRoot('firestore.indexes.json'), 'utf8'));
  const missingIndexes = findMissingIndexes(reports, configuration);
  if (missingIndexes.length > 0) {
    const lines = missingIndexes.map((index) => JSON.stringify(index));
    throw new ScriptError(`firestore.indexes.json lacks these indexes:\n${lines.join(',\n')}`);
  }
}
