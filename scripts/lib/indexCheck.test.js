import { findMissingIndexes } from './indexCheck.js';

const CITY = { fieldPath: 'cityId', order: 'ASCENDING' };
const STATUS = { fieldPath: 'status', order: 'ASCENDING' };
const NEWEST = { fieldPath: 'publishedAt', order: 'DESCENDING' };
const OLDEST = { fieldPath: 'publishedAt', order: 'ASCENDING' };

const buildIndex = (fields) => ({ collectionGroup: 'vacancies', queryScope: 'COLLECTION', fields });

function findMissing(usedFields, declaredFieldLists) {
  const index = {
    name: 'projects/demo/databases/(default)/collectionGroups/vacancies/indexes/_',
    queryScope: 'COLLECTION',
    fields: [...usedFields, { fieldPath: '__name__', order: usedFields.at(-1).order }],
  };
  return findMissingIndexes([{ index }], { indexes: declaredFieldLists.map(buildIndex) });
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

  it('rejects an index with the opposite sort direction', () => {
    expect(findMissing([CITY, NEWEST], [[CITY, OLDEST]])).toHaveLength(1);
  });

  it('rejects an index with an equality field that the query lacks', () => {
    expect(findMissing([CITY, NEWEST], [[CITY, STATUS, NEWEST]])).toHaveLength(1);
  });
});
