/** English texts. */
export const en = {
  hidden: {
    reportsTitle: 'Hidden after reports',
    reportsMessage:
      'Several people reported this. A moderator will review it and restore it if it breaks no rule.',
    moderatorTitle: 'Hidden by a moderator',
    moderatorMessage: 'This breaks the rules of the service, so only you can see it.',
    contactSupport: 'Contact support',
    supportAddress: 'Support address: {{email}}',
  },
};
