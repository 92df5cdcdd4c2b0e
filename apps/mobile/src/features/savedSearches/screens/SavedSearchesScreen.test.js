import { buildSearchCriteria } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { SavedSearchesScreen } from './SavedSearchesScreen.js';

const criteria = buildSearchCriteria({
  listingType: 'worker',
  cityId: 'moscow',
  category: 'tutor',
  tutorSubject: 'physics',
});

const renderSavedSearches = (savedSearches) =>
  renderScreen(SavedSearchesScreen, { queryData: [[['savedSearches'], savedSearches]] });

it('describes a saved search by its category, area and filters', async () => {
  await renderSavedSearches([{ id: 'search1', criteria }]);

  expect(screen.getByRole('button', { name: /^Репетиторы/ })).toHaveTextContent(
    /Москва · до 5 км.*Физика/,
  );
});

it('opens the search with the saved criteria', async () => {
  const { onNavigate } = await renderSavedSearches([{ id: 'search1', criteria }]);

  await fireEventAsync.press(screen.getByText('Репетиторы'));

  expect(onNavigate).toHaveBeenCalledWith('Home', { screen: 'Search', params: { criteria } });
});

it('says how to save a search when there is none', async () => {
  await renderSavedSearches([]);

  expect(screen.getByText('Сохранённых поисков пока нет')).toBeOnTheScreen();
});
