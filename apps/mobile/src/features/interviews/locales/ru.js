/** Russian texts. */
export const ru = {
  interview: 'Собеседование',
  localTime: 'Местное время: {{city}}',
  status: {
    pending: 'Ждёт ответа',
    accepted: 'Принято',
    declined: 'Отклонено',
    cancelled: 'Отменено',
    expired: 'Без ответа',
  },
  action: { accepted: 'Принять', declined: 'Отклонить', cancelled: 'Отменить встречу' },
  confirm: {
    declined: 'Отклонить приглашение?',
    cancelled: 'Отменить собеседование?',
    message: 'Вернуть приглашение будет нельзя. О другом времени можно договориться в чате.',
    keep: 'Оставить',
  },
  form: {
    title: 'Приглашение',
    description: 'Получит приглашение в чате',
    date: 'Дата',
    time: 'Время',
    place: 'Место',
    placeExample: 'Например, кофейня у метро',
    placeHint: 'Первую встречу лучше назначить в людном месте',
    submit: 'Отправить приглашение',
  },
  calendar: {
    add: 'Добавить в календарь',
    eventTitle: 'Собеседование: {{name}}',
    saved: 'Собеседование добавлено в календарь',
    denied: 'Нет доступа к календарю',
    openSettings: 'Настройки',
    failed: 'Не удалось открыть календарь',
  },
  list: {
    title: 'Собеседования',
    showAll: 'Все',
    emptyTitle: 'Нет назначенных встреч',
    emptyMessage: 'Принятые приглашения на собеседование появятся здесь.',
    openChats: 'Открыть чаты',
  },
};
