/** English texts. */
export const en = {
  label: { worker: 'Map of helpers', vacancy: 'Map of vacancies' },
  filterCount: 'Filters · {{filterCount}}',
  radius: 'Within {{radiusKm}} km',
  recenter: 'Back to the search area',
  searchNearMe: 'Search near me',
  searchThisArea: 'Search this area',
  loading: 'Searching…',
  openList: 'Open the list',
  emptyHint: 'Change the filters or move the map to another area.',
  failureHint: 'The list has the same results and works without the map.',
  limit: 'The map shows the first {{limit}} of the list. Reduce the radius or add filters.',
  origin: {
    device: 'You are here',
    home: 'Your home',
    map_point: 'Search point',
    city_center: 'City centre',
  },
  cluster: {
    worker_one: '{{count}} profile here',
    worker_other: '{{count}} profiles here',
    vacancy_one: '{{count}} vacancy here',
    vacancy_other: '{{count}} vacancies here',
  },
  unpinned: {
    worker_one: 'The list has {{count}} profile without a pin.',
    worker_other: 'The list has {{count}} profiles without a pin.',
    vacancy_one: 'The list has {{count}} vacancy without a pin.',
    vacancy_other: 'The list has {{count}} vacancies without a pin.',
  },
};
