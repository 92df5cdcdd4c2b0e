/** English texts. */
export const en = {
  title: 'Blocked people',
  block: 'Block',
  unblock: 'Unblock',
  unblockUser: 'Unblock {{name}}',
  confirmTitle: 'Block this person?',
  confirmMessage:
    'You will not be able to message or invite each other, respond to each other’s vacancies or see each other’s phone numbers. Their profile and vacancies will leave your search. They are not notified, and you can unblock them in Account.',
  blocked: 'This person is now blocked',
  unblocked: 'This person is no longer blocked',
  description:
    'These people cannot message or invite you, respond to your vacancies or see your phone number. They do not appear in your search.',
  emptyTitle: 'You have not blocked anyone',
  emptyMessage: 'You can block a person from the menu of their profile, vacancy or chat.',
};
