/** English texts. */
export const en = {
  title: 'Saved searches',
  save: 'Save search',
  saved: 'Search saved',
  notifyMe: 'Notify me of new matches',
  summary: 'We will tell you as soon as there is a new match. {{total}} of {{max}} saved.',
  delete: 'Delete the search “{{name}}”',
  deleteTitle: 'Delete this search?',
  deleteMessage: 'You will no longer be notified of matches for “{{name}}”.',
  emptyTitle: 'No saved searches yet',
  emptyMessage: 'Set the filters and save the search. We will tell you when there is a new match.',
  search: 'Go to search',
  worker: {
    any: 'All helpers',
    savedToast: 'We will notify you of new matching profiles',
  },
  vacancy: {
    any: 'All vacancies',
    category: 'Vacancies: {{category}}',
    savedToast: 'We will notify you of new matching vacancies',
  },
};
