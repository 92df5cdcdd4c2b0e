export const en = {
  workersAsk: '{{workers}} in your city usually ask {{range}}',
  familiesOffer: 'Families in your city usually offer {{range}}',
  workers: {
    nanny: 'Nannies',
    cleaning: 'Cleaners',
    tutor: 'Tutors',
    carer: 'Carers',
    housekeeper: 'Housekeepers',
    cook: 'Cooks',
    driver: 'Drivers',
    other: 'Helpers',
  },
};
