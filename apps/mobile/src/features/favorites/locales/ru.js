/** Russian texts. */
export const ru = {
  title: 'Избранное',
  add: 'Добавить в избранное',
  remove: 'Убрать из избранного',
  search: 'Перейти к поиску',
  worker: {
    tab: 'Помощники',
    emptyTitle: 'В избранном пока никого',
    emptyMessage: 'Нажмите на сердечко в анкете, чтобы вернуться к ней позже.',
    unavailableTitle: 'Анкета больше недоступна',
    unavailableMessage: 'Её сняли с публикации или удалили.',
  },
  vacancy: {
    tab: 'Вакансии',
    emptyTitle: 'В избранном пока нет вакансий',
    emptyMessage: 'Нажмите на сердечко в вакансии, чтобы вернуться к ней позже.',
    unavailableTitle: 'Вакансия больше недоступна',
    unavailableMessage: 'Её закрыли, приостановили или удалили.',
  },
};
