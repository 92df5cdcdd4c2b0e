/** English texts. */
export const en = {
  requestCode: 'Get a code',
  contactExample: {
    phone: '+7 900 000-00-00',
    email: 'name@example.com',
  },
  welcome: {
    tagline: 'Nannies, carers, tutors and home help near you. No middlemen.',
    contact: 'Phone or e-mail',
    terms: {
      verb: 'I accept the',
      link: 'terms of service',
    },
    dataConsent: {
      verb: 'I give',
      link: 'consent to data processing',
    },
    accountDeleted:
      'Your account has been deleted. You can register again with the same phone or e-mail.',
  },
  code: {
    title: 'Enter the code',
    label: '6-digit code',
    sentTo: {
      phone: 'We sent a text message to',
      email: 'We sent an e-mail to',
    },
    hint: {
      phone: 'The code is valid for 10 minutes. Do not share it with anyone.',
      email: 'The code is valid for 10 minutes. If there is no message, check your spam folder.',
    },
    submit: 'Confirm',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}}\u00a0s',
    resent: 'A new code has been sent',
  },
  link: {
    replaces: 'Once confirmed, {{contact}} will no longer sign you in.',
    phone: {
      title: 'Phone',
      label: 'Phone number',
      description:
        'You will be able to sign in with this number. Others see it only if you allow them to.',
      linked: 'The number is linked to your account',
    },
    email: {
      title: 'E-mail',
      label: 'E-mail address',
      description: 'You will be able to sign in with this address. Others never see it.',
      linked: 'The address is linked to your account',
    },
  },
  legal: {
    version: 'Version of {{version}}',
    terms: {
      title: 'Terms of service',
      sections: {
        service: {
          title: 'What Podmoga is',
          text: 'Podmoga is a job board where families and workers find each other directly. We are neither an agency nor an employer: you agree on terms, pay and paperwork yourselves. The service is free for workers.',
        },
        account: {
          title: 'Your account',
          text: 'You must be 18 or older. Give your own name and truthful details, and upload only your own photos and documents. Never share your sign-in code.',
        },
        conduct: {
          title: 'What is not allowed',
          text: 'Do not charge for a job offer, ask for card details or SMS codes, insult people, send advertising or offer illegal work. A vacancy must not set requirements of sex, age or ethnicity.',
        },
        reviews: {
          title: 'Reviews',
          text: 'An employer who has written to a worker can review them. Describe your own experience. The worker can reply once. A review or a reply can be edited for 7 days.',
        },
        safety: {
          title: 'Verification and safety',
          text: 'The verified badge means that a moderator compared an identity document with a selfie. It is not a recommendation or a guarantee of work. Meet in a public place first, and never pay in advance.',
        },
        moderation: {
          title: 'Moderation',
          text: 'You can report a profile, a vacancy, a review or a message. After reports from three different people it is hidden until a moderator decides. We may hide content or block an account that breaks these terms.',
        },
        contact: {
          title: 'Questions and disputes',
          text: 'You can delete your account at any time under Account. To ask a question or dispute a moderator’s decision, write to {{supportEmail}}.',
        },
      },
    },
    dataConsent: {
      title: 'Consent to data processing',
      sections: {
        purpose: {
          title: 'What you agree to',
          text: 'You allow the operator of Podmoga to collect, store, use and delete your data so that you can sign in, look for work or help and exchange messages, and so that we can check documents and handle reports. We do not sell your data or use it for advertising.',
        },
        data: {
          title: 'What we store',
          text: 'Your phone or e-mail, name, city, profile with its photo and certificates, vacancies, responses, messages, reviews, favourites, saved searches, the day of your last visit and a device identifier for notifications. A place on the map is rounded to about 100 metres; we do not store exact coordinates.',
        },
        visibility: {
          title: 'What others see',
          text: 'Signed-in people see your name and photo, the day of your last visit, your published profile and vacancies with their rounded location, and reviews. Your phone is shown only if you allow it. Your e-mail and typed address stay hidden. A chat is visible only to its two participants; a moderator sees a message if it is reported.',
        },
        documents: {
          title: 'Identity documents',
          text: 'Verification is voluntary. Only you and moderators see the document photo and the selfie, and we delete them 30 days after the decision. Only the last 4 digits of a passport number are kept.',
        },
        processors: {
          title: 'Who processes data for us',
          text: 'Data is stored in Google Firebase, whose servers may be in another country. Google Maps shows the map. E-mail, SMS and push providers deliver codes and notifications.',
        },
        withdrawal: {
          title: 'How to withdraw consent',
          text: 'Your consent lasts as long as your account. Delete it under Account, and we erase your contacts, profile, vacancies, responses and documents. Your reviews and messages remain without your name. To request a copy or a correction of your data, write to {{supportEmail}}.',
        },
      },
    },
  },
};
