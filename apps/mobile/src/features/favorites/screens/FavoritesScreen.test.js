import { LIMITS } from '@podmoga/domain';
import { createVacancyResult } from '@podmoga/mobile/features/search/testing/searchData.js';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { FavoriteButton } from '../components/FavoriteButton.js';
import { FavoritesScreen } from './FavoritesScreen.js';

function buildQueryData(listingType, favorites) {
  const ids = favorites.map(({ id }) => id);
  return [
    [['favoriteIds', listingType], ids],
    [['favorites', listingType, ids, []], { pages: [favorites], pageParams: [0] }],
  ];
}

it('marks a favourite that is no longer available', async () => {
  await renderScreen(FavoritesScreen, {
    queryData: buildQueryData('worker', [{ id: 'worker1', listing: null }]),
  });

  expect(screen.getByText('Анкета больше недоступна')).toBeOnTheScreen();
});

it('lets a user with both roles switch to vacancies', async () => {
  await renderScreen(FavoritesScreen, {
    user: { roles: ['employer', 'worker'] },
    queryData: [...buildQueryData('worker', []), ...buildQueryData('vacancy', [])],
  });

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Вакансии' }));

  expect(screen.getByText('В избранном пока нет вакансий')).toBeOnTheScreen();
});

it('names the limit when the list is full', async () => {
  const ids = Array.from({ length: LIMITS.FAVORITE_MAX_COUNT }, (_item, index) => `worker${index}`);
  await renderScreen(<FavoriteButton listingType="worker" listing={{ id: 'another' }} />, {
    queryData: [[['favoriteIds', 'worker'], ids]],
  });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Добавить в избранное' }));

  expect(await screen.findByText(/200/)).toBeOnTheScreen();
});

describe('without an answer from the server', () => {
  function renderStoredCopy({ favoriteIds = ['vacancy1'], fields, isOnline = false } = {}) {
    const { listing } = createVacancyResult('vacancy1', fields);
    return renderScreen(FavoritesScreen, {
      user: { roles: ['worker'] },
      isOnline,
      queryData: [
        [['favoriteIds', 'vacancy'], favoriteIds],
        [['storedFavorites', 'vacancy'], [{ id: listing.id, listing }]],
      ],
    });
  }

  it('shows the stored copy offline, marked as such', async () => {
    await renderStoredCopy();

    expect(screen.getByText('Няня на вечер')).toBeOnTheScreen();
    expect(screen.getByText(/^Это сохранённая копия/)).toBeOnTheScreen();
  });

  it('shows the stored copy with a retry after a failed read', async () => {
    await renderStoredCopy({ isOnline: true });

    expect(await screen.findByRole('button', { name: /копия.*Повторить$/ })).toBeOnTheScreen();
    expect(screen.getByText('Няня на вечер')).toBeOnTheScreen();
  });

  it('marks a stored vacancy that has expired since', async () => {
    await renderStoredCopy({ fields: { expiresAt: Date.now() - 1 } });

    expect(screen.getByText('Вакансия больше недоступна')).toBeOnTheScreen();
  });

  it('leaves out a stored vacancy that was removed from the favourites', async () => {
    await renderStoredCopy({ favoriteIds: [] });

    expect(screen.getByText('В избранном пока нет вакансий')).toBeOnTheScreen();
  });
});
