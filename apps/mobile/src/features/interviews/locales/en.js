/** English texts. */
export const en = {
  interview: 'Interview',
  localTime: 'Local time in {{city}}',
  status: {
    pending: 'Awaiting reply',
    accepted: 'Accepted',
    declined: 'Declined',
    cancelled: 'Cancelled',
    expired: 'Not answered',
  },
  action: { accepted: 'Accept', declined: 'Decline', cancelled: 'Cancel interview' },
  confirm: {
    declined: 'Decline the invitation?',
    cancelled: 'Cancel the interview?',
    message: 'The invitation cannot be restored. You can agree on another time in the chat.',
    keep: 'Keep',
  },
  form: {
    title: 'Invitation',
    description: 'Gets the invitation in your chat',
    date: 'Date',
    time: 'Time',
    place: 'Place',
    placeExample: 'For example, a café nearby',
    placeHint: 'A public place is best for a first meeting',
    submit: 'Send invitation',
  },
  calendar: {
    add: 'Add to calendar',
    eventTitle: 'Interview: {{name}}',
    saved: 'The interview is in your calendar',
    denied: 'No access to the calendar',
    openSettings: 'Settings',
    failed: 'Could not open the calendar',
  },
  list: {
    title: 'Interviews',
    showAll: 'All',
    emptyTitle: 'No upcoming interviews',
    emptyMessage: 'Accepted interview invitations will appear here.',
    openChats: 'Open chats',
  },
};
