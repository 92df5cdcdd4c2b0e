/** English texts. */
export const en = {
  warning: {
    prepayment: 'Do not send money in advance: deposits and sign-up fees are a common scam.',
    card_details: 'Never share your card’s expiry date, PIN or security code.',
    sms_code: 'Never share SMS codes: they give access to your bank or account.',
  },
  checklist: {
    title: 'Before you first meet',
    askForDocuments: 'Ask to see a passport and references',
    agreeOnTerms: 'Agree on duties, hours and pay',
    payAfterWork: 'Do not pay in advance or hand over keys yet',
    tellSomeone: 'Tell someone close where and when you are going',
    keepPassport: 'Show your passport, but never leave it',
    payNothing: 'Pay nothing to get the job',
  },
};
