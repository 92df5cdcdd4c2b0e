/** English texts. */
export const en = {
  loading: {
    title: 'Opening your account',
    offline: 'The first sign-in needs a connection. We will continue as soon as you are online.',
  },
  roleChoice: {
    title: 'What do you need?',
    description: 'Choose one role or both. You can also add the other one later.',
  },
  role: {
    label: 'Role',
    addMessage: 'You keep one account and one list of chats, and switch roles on this screen.',
    addConfirm: 'Add role',
    employer: {
      title: 'I need help',
      description: 'Post a vacancy or find someone nearby',
      add: 'Become an employer',
    },
    worker: {
      title: 'I need work',
      description: 'Fill in a profile and respond, free of charge',
      add: 'Become a worker',
    },
  },
  name: {
    label: 'Name',
    hint: 'Others will see it. A surname is optional',
    edit: 'Change name',
    badgeWarning: {
      title: 'You will lose your badge',
      message:
        'Your documents were checked under the current name. To get the badge back, you will need to verify again.',
      confirm: 'Change anyway',
    },
  },
  city: {
    label: 'City',
    placeholder: 'Choose a city',
    search: 'City name',
    emptyTitle: 'This city is not on the list',
    emptyMessage: 'Check the spelling, or choose the nearest large city.',
    country: {
      RU: 'Russia',
      KZ: 'Kazakhstan',
    },
  },
  language: {
    label: 'Language',
    ru: 'Русский',
    en: 'English',
  },
  contacts: {
    title: 'Contacts',
    phone: 'Phone',
    email: 'E-mail',
    add: 'Add',
  },
  showPhone: {
    title: 'Show my phone',
    description: 'People signed in to Podmoga can call you',
    noPhone: 'Add a phone number first',
  },
  safety: 'Trust and safety',
  moderationQueue: 'Moderation queue',
  verification: 'Identity check',
  blockedUsers: 'Blocked people',
  settings: 'Settings',
  notifications: 'Notifications',
  help: 'Help',
  support: {
    action: 'Write to support',
    subject: 'Podmoga {{appVersion}}: a question',
    noMailApp: 'We could not open a mail app. Write to us at {{supportEmail}}',
  },
  signOut: {
    action: 'Sign out',
    row: 'Sign out of this account',
    title: 'Sign out?',
    message:
      'Unsaved drafts will be erased from this phone. Everything else stays in your account.',
    unsentMessage_one:
      '{{count}} message has not been sent yet. Signing out now erases unsent messages and drafts.',
    unsentMessage_other:
      '{{count}} messages have not been sent yet. Signing out now erases unsent messages and drafts.',
  },
  deleteAccount: 'Delete account',
  version: 'Podmoga, version {{appVersion}}',
};
