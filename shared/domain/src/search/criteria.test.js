import {
  buildSearchCriteria,
  getActiveSearchFilters,
  getOfferedSearchFilters,
  LISTING_TYPE,
  removeSearchFilter,
  resetSearchFilters,
  SEARCH_FILTER,
  searchCriteriaSchema,
  updateSearchCriteria,
  VALIDATION_CODE,
} from '../index.js';

const buildCriteria = (fields) =>
  buildSearchCriteria({ listingType: LISTING_TYPE.WORKER, cityId: 'moscow', ...fields });

describe('filters', () => {
  it('offers a vacancy search only the filters that a vacancy has', () => {
    const criteria = buildCriteria({ listingType: LISTING_TYPE.VACANCY, category: 'tutor' });

    expect(getOfferedSearchFilters(criteria)).toEqual([
      'category',
      'schedules',
      'budget',
      'verifiedOnly',
    ]);
  });

  it('counts both budget bounds as one active filter', () => {
    const criteria = buildCriteria({ budgetMin: 300, budgetMax: 600 });

    expect(getActiveSearchFilters(criteria)).toEqual([SEARCH_FILTER.BUDGET]);
  });

  it('turns the tutor subject off when the category changes or is removed', () => {
    const criteria = buildCriteria({ category: 'tutor', tutorSubject: 'maths' });

    expect(updateSearchCriteria(criteria, { category: 'cook' }).tutorSubject).toBeNull();
    expect(removeSearchFilter(criteria, SEARCH_FILTER.CATEGORY)).toEqual(buildCriteria());
  });

  it('keeps the radius and the sort on reset', () => {
    const area = { radiusKm: 10, sort: 'rating' };
    const criteria = buildCriteria({ ...area, category: 'nanny', skills: ['Глажка'] });

    expect(resetSearchFilters(criteria)).toEqual(buildCriteria(area));
  });
});

describe('searchCriteriaSchema', () => {
  it('parses a budget as typed', async () => {
    const typed = buildCriteria({ budgetMin: '', budgetMax: '1 500 ₽' });

    expect(await searchCriteriaSchema.validate(typed)).toEqual(buildCriteria({ budgetMax: 1500 }));
  });

  it.each([
    [{ budgetMin: '700', budgetMax: '500' }, 'budgetMax', VALIDATION_CODE.AMOUNT_RANGE_REVERSED],
    [{ budgetMin: '500-700' }, 'budgetMin', VALIDATION_CODE.AMOUNT_INVALID],
    [{ radiusKm: 7 }, 'radiusKm', VALIDATION_CODE.CHOICE_REQUIRED],
    [{ listingType: 'vacancy', sort: 'rating' }, 'sort', VALIDATION_CODE.CHOICE_REQUIRED],
  ])('rejects %j', async (fields, path, message) => {
    const validation = searchCriteriaSchema.validate(buildCriteria(fields));

    await expect(validation).rejects.toMatchObject({ path, message });
  });
});
