/** English texts. */
export const en = {
  title: 'Notifications',
  channelName: 'Messages, responses and interviews',
  unread: 'New',
  empty: {
    title: 'No notifications yet',
    message: 'Responses, invitations and new matches for your saved searches will appear here.',
    action: 'Go to search',
  },
  permission: {
    message: 'Notifications are off on this phone, so you may miss a reply.',
    allow: 'Turn on',
  },
  settings: {
    open: 'Notification settings',
    heading: 'Send to my phone',
    note: 'The app shows every event, even those you turn off here.',
    messages: { title: 'Messages', subtitle: 'New messages in chats' },
    responses: { title: 'Responses', subtitle: 'New responses and decisions on them' },
    interviews: { title: 'Interviews', subtitle: 'Invitations, answers and cancellations' },
    vacancies: { title: 'Vacancy expiry', subtitle: 'A reminder before it closes' },
    savedSearches: { title: 'Saved searches', subtitle: 'New profiles and vacancies' },
    account: { title: 'Reviews and verification', subtitle: 'Reviews and moderator decisions' },
  },
};
