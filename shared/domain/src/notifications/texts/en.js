/** Each builder returns `[title, body]` for its `NOTIFICATION_KIND`. */
const builders = {
  message: ({ actor, text }) => [actor, text],
  response_created: ({ actor, vacancyTitle }) => ['New response', `${actor} · ${vacancyTitle}`],
  response_status_changed: ({ actor, vacancyTitle, status }) =>
    ({
      shortlisted: ['You are shortlisted', vacancyTitle],
      invited: ['You are invited to an interview', vacancyTitle],
      declined: ['Your response was declined', vacancyTitle],
      withdrawn: ['Response withdrawn', `${actor} · ${vacancyTitle}`],
    })[status],
  invitation_created: ({ actor, time }) => ['Interview invitation', `${actor} · ${time}`],
  invitation_status_changed: ({ actor, time, status }) => [
    {
      accepted: 'Invitation accepted',
      declined: 'Invitation declined',
      cancelled: 'Interview cancelled',
    }[status],
    `${actor} · ${time}`,
  ],
  vacancy_expiring: ({ vacancyTitle }) => ['Your vacancy closes soon', vacancyTitle],
  vacancy_closed: ({ vacancyTitle }) => ['Vacancy closed', vacancyTitle],
  vacancy_filled: ({ vacancyTitle }) => ['The family chose someone else', vacancyTitle],
  employer_deleted: () => [
    'Vacancy closed',
    'A family you were waiting for deleted their account.',
  ],
  hired: ({ vacancyTitle }) => [
    'You got the job, congratulations!',
    `${vacancyTitle}. Tell families whether you are still looking for work.`,
  ],
  saved_search_match: ({ actor, vacancyTitle }) =>
    vacancyTitle
      ? ['A new vacancy matches your search', vacancyTitle]
      : ['A new profile matches your search', actor],
  review_created: ({ actor, rating }) => ['New review of you', `${actor} · ${rating} out of 5`],
  review_replied: ({ actor }) => ['Your review has a reply', actor],
  verification_decided: ({ status }) =>
    status === 'verified'
      ? ['Documents verified', 'The verified badge now stands beside your name.']
      : ['Documents not accepted', 'See the reason and send them again.'],
  content_hidden: ({ targetType }) => [
    {
      profile: 'Your profile is hidden',
      vacancy: 'Your vacancy is hidden',
      review: 'Your review is hidden',
      reply: 'Your reply to a review is hidden',
      message: 'Your message is hidden',
    }[targetType],
    'Open it to see why.',
  ],
};

/** English notification texts. */
export const en = {
  locale: 'en-GB',
  unknownActor: 'A user',
  builders,
};
