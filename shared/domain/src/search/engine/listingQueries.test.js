import { readFile } from 'node:fs/promises';
import {
  collectSearchQueries,
  getRangeFields,
  getRequiredIndex,
} from '@podmoga/test/support/search/queryShapes.js';

// The emulator runs any query; production refuses one that lacks an index or exceeds a limit.

const INDEXES_URL = new URL('../../../../../firestore.indexes.json', import.meta.url);
const MAX_DISJUNCTION_COUNT = 30;
const MAX_COMPONENT_COUNT = 100;

let queries;

beforeAll(async () => {
  queries = await collectSearchQueries();
});

it('has an index in firestore.indexes.json for every query that a search can build', async () => {
  const { indexes } = JSON.parse(await readFile(INDEXES_URL, 'utf8'));
  const declaredIndexes = indexes.map((index) => JSON.stringify(index));

  const requiredIndexes = new Set(queries.map((query) => JSON.stringify(getRequiredIndex(query))));

  expect(requiredIndexes.size).toBe(72);
  expect([...requiredIndexes].filter((index) => !declaredIndexes.includes(index))).toEqual([]);
});

it('orders every query by each of its range fields, so that the index holds them', () => {
  const isOrdered = (query) =>
    getRangeFields(query).every((field) => query.order.some(([name]) => name === field));

  expect(queries.filter((query) => !isOrdered(query))).toEqual([]);
});

it("stays within Firestore's limits on disjunctions and on conditions plus orders", () => {
  const exceedsLimits = ({ conditions, order }) => {
    const disjunctionCount = conditions.find(([, operator]) => operator === 'in')?.[2].length ?? 1;
    const componentCount = disjunctionCount * conditions.length + order.length;
    return disjunctionCount > MAX_DISJUNCTION_COUNT || componentCount > MAX_COMPONENT_COUNT;
  };

  expect(queries.filter(exceedsLimits)).toEqual([]);
});
