import { LIMITS } from '@podmoga/domain';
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
  await renderScreen(<FavoriteButton listingType="worker" listingId="another" />, {
    queryData: [[['favoriteIds', 'worker'], ids]],
  });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Добавить в избранное' }));

  expect(await screen.findByText(/200/)).toBeOnTheScreen();
});
