/** English texts. */
export const en = {
  title: 'Favourites',
  add: 'Add to favourites',
  remove: 'Remove from favourites',
  search: 'Go to search',
  storedCopy: 'This is a saved copy, and details may have changed.',
  worker: {
    tab: 'Helpers',
    emptyTitle: 'No favourite helpers yet',
    emptyMessage: 'Tap the heart on a profile to come back to it later.',
    unavailableTitle: 'This profile is no longer available',
    unavailableMessage: 'It was unpublished or deleted.',
  },
  vacancy: {
    tab: 'Vacancies',
    emptyTitle: 'No favourite vacancies yet',
    emptyMessage: 'Tap the heart on a vacancy to come back to it later.',
    unavailableTitle: 'This vacancy is no longer available',
    unavailableMessage: 'It was closed, paused or deleted.',
  },
};
