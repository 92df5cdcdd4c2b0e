import { buildSearchCriteria, DomainError, ERROR_CODE } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { SaveSearchButton } from './SaveSearchButton.js';

const criteria = buildSearchCriteria({ listingType: 'worker', cityId: 'moscow' });

it('leads to the saved searches when the search is saved with another sort', async () => {
  const { onNavigate } = await renderScreen(<SaveSearchButton criteria={criteria} />, {
    queryData: [
      [['savedSearches'], [{ id: 'search1', criteria: { ...criteria, sort: 'rating' } }]],
    ],
  });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Поиск сохранён' }));

  expect(onNavigate).toHaveBeenCalledWith('SavedSearches', undefined);
});

it('names the limit when no more searches can be saved', async () => {
  const createSavedSearch = () => {
    throw new DomainError(ERROR_CODE.SAVED_SEARCH_LIMIT, { max: 10 });
  };
  await renderScreen(<SaveSearchButton criteria={criteria} />, {
    queryData: [[['savedSearches'], []]],
    callables: { createSavedSearch },
  });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Сохранить поиск' }));

  expect(await screen.findByText(/10/)).toBeOnTheScreen();
});
