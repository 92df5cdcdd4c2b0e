import { findMissingIndexes } from './indexCheck.js';

const CITY = { fieldPath: 'cityId', order: 'ASCENDING' };
const STATUS = { fieldPath: 'status', order: 'ASCENDING' };
const NEWEST = { fieldPath: 'publishedAt', order: 'DESCENDING' };
const OLDEST = { fieldPath: 'publishedAt', order: 'ASCENDING' };

const buildIndex = (fields) => ({ collectionGroup: 'vacancies', queryScope: 'COLLECTION', fields });

function findMissing(usedFields, declaredFieldLists, fieldOverrides = []) {
  const index = {
    name: 'projects/demo/databases/(default)/collectionGroups/vacancies/indexes/_',
    queryScope: 'COLLECTION',
    fields: [...usedFields, { fieldPath: '__name__', order: usedFields.at(-1).order }],
  };
  return findMissingIndexes([{ index }], {
    indexes: declaredFieldLists.map(buildIndex),
    fieldOverrides,
  });
}

describe('findMissingIndexes', () => {
  it('returns an undeclared index in the format of the configuration', () => {
    expect(findMissing([CITY, NEWEST], [])).toEqual([buildIndex([CITY, NEWEST])]);
  });

  it('accepts equality fields in any order', () => {
    expect(findMissing([CITY, STATUS, NEWEST], [[STATUS, CITY, NEWEST]])).toEqual([]);
  });

  it('accepts indexes that Firestore can merge', () => {
    const declared = [
      [CITY, NEWEST],
      [STATUS, NEWEST],
    ];
    expect(findMissing([CITY, STATUS, NEWEST], declared)).toEqual([]);
  });

  it('needs no index for a query with equality fields only', () => {
    expect(findMissing([CITY, STATUS], [])).toEqual([]);
  });

  it('needs an index for an equality on a field that is exempt from indexing', () => {
    const exemption = { collectionGroup: 'vacancies', fieldPath: 'status', indexes: [] };
    expect(findMissing([CITY, STATUS], [], [exemption])).toHaveLength(1);
  });

  it('needs an index for an ascending order by time', () => {
    expect(findMissing([CITY, OLDEST], [])).toHaveLength(1);
  });

  it('rejects an index with the opposite sort direction', () => {
    expect(findMissing([CITY, NEWEST], [[CITY, OLDEST]])).toHaveLength(1);
  });

  it('rejects an index with an equality field that the query lacks', () => {
    expect(findMissing([CITY, NEWEST], [[CITY, STATUS, NEWEST]])).toHaveLength(1);
  });
});
