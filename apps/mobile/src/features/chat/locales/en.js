/** English texts. */
export const en = {
  inbox: {
    title: 'Chats',
    emptyTitle: 'No chats yet',
    emptyEmployer: 'Open a helper’s profile and send them a message.',
    emptyWorker: 'Respond to vacancies, and families’ replies will appear here.',
    findWorker: 'Find a helper',
    findWork: 'Find work',
    noMessages: 'No messages yet',
    closed: 'This chat is closed',
    invitation: 'Interview invitation',
    ownMessage: 'You: {{text}}',
    pendingMessage: 'Waiting to send: {{text}}',
    failedMessage: 'Not sent: {{text}}',
    unread_one: '{{count}} new message',
    unread_other: '{{count}} new messages',
  },
  thread: {
    title: 'Chat',
    loading: 'Loading messages',
    emptyTitle: 'Start the conversation',
    emptyMessage: 'Say what help you need, on which days and for what pay.',
  },
  context: { vacancy: 'Vacancy', response: 'Response', ownResponse: 'Your response' },
  composer: {
    label: 'Message',
    rateLimited:
      'The limit is {{limit}} messages in {{minutes}} minutes. New ones will be sent at {{time}}.',
    tooLong_one: 'Shorten the message by {{count}} character',
    tooLong_other: 'Shorten the message by {{count}} characters',
  },
  message: {
    menu: 'Message actions',
    share: 'Copy or share',
    report: 'Report this message',
    hidden: 'Message hidden by moderation',
    ownHidden: 'A moderator hid your message because it breaks the rules',
  },
  delivery: {
    pending: 'Waiting to send',
    waitingForNetwork: 'Will send when you are online',
    failed: 'Not sent',
    sent: 'Sent',
    read: 'Read',
  },
  failed: {
    deleteTitle: 'Delete this message?',
    deleteMessage: 'It was not delivered, and its text will be lost.',
  },
  menu: {
    invite: 'Invite to an interview',
    review: 'Write a review',
    reviewUnavailable: 'Available after the first message',
  },
  readOnly: {
    deleted: 'This account was deleted. You can only read the chat.',
    suspended: 'This account was blocked for breaking the rules. You can only read the chat.',
    blocked: 'You have blocked this person. You cannot message or call each other.',
  },
  call: { action: 'Call', noDialer: 'This device cannot make calls. The number is {{phone}}' },
};
