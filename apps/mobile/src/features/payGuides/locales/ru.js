export const ru = {
  workersAsk: '{{workers}} в вашем городе обычно просят {{range}}',
  familiesOffer: 'Семьи в вашем городе обычно предлагают {{range}}',
  workers: {
    nanny: 'Няни',
    cleaning: 'Помощники по уборке',
    tutor: 'Репетиторы',
    carer: 'Сиделки',
    housekeeper: 'Помощники по дому',
    cook: 'Повара',
    driver: 'Водители',
    other: 'Помощники',
  },
};
