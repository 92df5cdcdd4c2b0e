/** English texts. */
export const en = {
  title: 'Account deletion',
  warningTitle: 'This cannot be undone',
  warningMessage: 'You can register afresh with the same phone or e-mail.',
  removed: 'What is deleted',
  kept: 'What stays',
  items: {
    account: { title: 'Name and contacts', description: 'Phone, e-mail, addresses and settings' },
    profile: {
      title: 'Profile and responses',
      description: 'Photo, certificates, rating and the reviews of you',
    },
    vacancies: {
      title: 'Vacancies and their responses',
      description: 'Applicants who await an answer are notified',
    },
    documents: { title: 'Verification data', description: 'Document photos, selfie and badge' },
    lists: {
      title: 'Lists and interviews',
      description: 'Favourites, searches and blocked people. Upcoming interviews are cancelled',
    },
    reviews: { title: 'Reviews you wrote', description: 'Shown as written by a deleted user' },
    chats: {
      title: 'Other people’s copy of your chats',
      description: 'Read-only, without your name and photo',
    },
  },
  alternative:
    'Need a break? You can keep the account and unpublish your profile or pause your vacancies.',
  submit: 'Delete account',
  confirmTitle: 'Delete your account for good?',
  confirmMessage:
    'Your contacts, profile, vacancies, responses and documents will be deleted. The reviews and messages you wrote stay, without your name.',
  confirmLabel: 'Delete for good',
};
