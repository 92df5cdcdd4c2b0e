/** English texts. */
export const en = {
  title: 'Blocked people',
  block: 'Block',
  unblock: 'Unblock',
  unblockUser: 'Unblock {{name}}',
  confirmTitle: 'Block this person?',
  confirmMessage:
    'Neither of you will be able to message, call, invite or respond to the other. They leave your search and are not notified. You can unblock them later.',
  blocked: 'This person is now blocked',
  unblocked: 'This person is no longer blocked',
  description:
    'These people cannot message or invite you, respond to your vacancies or see your phone number. They do not appear in your search.',
  emptyTitle: 'You have not blocked anyone',
  emptyMessage: 'You can block a person from the menu of their profile, vacancy or chat.',
};
