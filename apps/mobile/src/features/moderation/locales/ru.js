/** Russian texts. */
export const ru = {
  hidden: {
    reportsTitle: 'Скрыто из-за жалоб',
    reportsMessage:
      'Пожаловались несколько человек. Модератор проверит публикацию и вернёт её, если нарушений нет.',
    moderatorTitle: 'Скрыто модератором',
    moderatorMessage: 'Публикация нарушает правила сервиса, поэтому её видите только вы.',
    contactSupport: 'Написать в поддержку',
    supportAddress: 'Адрес поддержки: {{email}}',
  },
};
