/** Each builder returns `[title, body]` for its `NOTIFICATION_KIND`. */
const builders = {
  message: ({ actor, text }) => [actor, text],
  response_created: ({ actor, vacancyTitle }) => ['Новый отклик', `${actor} · ${vacancyTitle}`],
  response_status_changed: ({ actor, vacancyTitle, status }) =>
    ({
      shortlisted: ['Вашу кандидатуру рассматривают', vacancyTitle],
      invited: ['Вас приглашают на собеседование', vacancyTitle],
      declined: ['Ваш отклик отклонили', vacancyTitle],
      withdrawn: ['Отклик отозван', `${actor} · ${vacancyTitle}`],
    })[status],
  invitation_created: ({ actor, time }) => ['Приглашение на собеседование', `${actor} · ${time}`],
  invitation_status_changed: ({ actor, time, status }) => [
    {
      accepted: 'Приглашение принято',
      declined: 'Приглашение отклонено',
      cancelled: 'Собеседование отменено',
    }[status],
    `${actor} · ${time}`,
  ],
  vacancy_expiring: ({ vacancyTitle }) => ['Вакансия скоро закроется', vacancyTitle],
  vacancy_closed: ({ vacancyTitle }) => ['Вакансия закрыта', vacancyTitle],
  vacancy_filled: ({ vacancyTitle }) => ['Семья выбрала другого помощника', vacancyTitle],
  employer_deleted: () => [
    'Вакансия закрыта',
    'Семья, от которой вы ждали ответа, удалила аккаунт.',
  ],
  hired: ({ vacancyTitle }) => [
    'Вас выбрали, поздравляем!',
    `${vacancyTitle}. Отметьте, ищете ли вы ещё работу.`,
  ],
  saved_search_match: ({ actor, vacancyTitle }) =>
    vacancyTitle
      ? ['Новая вакансия по вашему поиску', vacancyTitle]
      : ['Новая анкета по вашему поиску', actor],
  review_created: ({ actor, rating }) => ['Новый отзыв о вас', `${actor} · оценка ${rating} из 5`],
  review_replied: ({ actor }) => ['На ваш отзыв ответили', actor],
  verification_decided: ({ status }) =>
    status === 'verified'
      ? ['Документы проверены', 'Теперь рядом с вашим именем стоит значок проверки.']
      : ['Документы не приняты', 'Узнайте причину и отправьте их снова.'],
  content_hidden: ({ targetType }) => [
    {
      profile: 'Ваша анкета скрыта',
      vacancy: 'Ваша вакансия скрыта',
      review: 'Ваш отзыв скрыт',
      reply: 'Ваш ответ на отзыв скрыт',
      message: 'Ваше сообщение скрыто',
    }[targetType],
    'Откройте, чтобы узнать причину.',
  ],
};

/** Russian notification texts. */
export const ru = {
  locale: 'ru-RU',
  unknownActor: 'Пользователь',
  builders,
};
