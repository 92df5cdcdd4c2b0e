/** Demo vacancies. `budget` is the Moscow price in roubles. */
export const VACANCY_TEXTS = [
  {
    category: 'nanny',
    title: 'Няня для девочки 3 лет',
    schedule: 'full_time',
    budget: 80000,
    budgetUnit: 'month',
    description:
      'Пять дней в неделю с 9 до 18. Прогулки, обед, дневной сон, чтение. Один из родителей работает из дома.',
  },
  {
    category: 'carer',
    title: 'Сиделка для мамы, 78 лет',
    schedule: 'shifts',
    budget: 4200,
    budgetUnit: 'shift',
    description:
      'Мама ходит с тростью, нужна помощь с душем, едой и лекарствами. Смены по 12 часов, два дня через два.',
  },
  {
    category: 'cleaning',
    title: 'Уборка квартиры по субботам',
    schedule: 'side_job',
    budget: 3500,
    budgetUnit: 'day',
    description:
      'Трёхкомнатная квартира, 74 квадратных метра. Полы, пыль, кухня и санузел. Средства наши, дома живёт кот.',
  },
  {
    category: 'tutor',
    title: 'Математика, 7 класс',
    schedule: 'side_job',
    budget: 1400,
    budgetUnit: 'hour',
    description:
      'Сын запустил алгебру после болезни. Нужны два занятия в неделю у нас дома, после четырёх часов.',
  },
  {
    category: 'nanny',
    title: 'Забирать сына из школы',
    schedule: 'part_time',
    budget: 550,
    budgetUnit: 'hour',
    description:
      'Встретить первоклассника в 12:30, накормить, сделать уроки и два раза в неделю отвести в бассейн.',
  },
  {
    category: 'housekeeper',
    title: 'Помощь по дому три раза в неделю',
    schedule: 'part_time',
    budget: 550,
    budgetUnit: 'hour',
    description:
      'Уборка, стирка, глажка рубашек и простой ужин. Понедельник, среда и пятница, по пять часов.',
  },
  {
    category: 'nanny',
    title: 'Вечерняя няня для двойняшек',
    schedule: 'side_job',
    budget: 700,
    budgetUnit: 'hour',
    description:
      'Детям по четыре года. Забрать из сада, поиграть, искупать и уложить. Два-три вечера в неделю.',
  },
  {
    category: 'cook',
    title: 'Домашняя еда на неделю',
    schedule: 'side_job',
    budget: 5000,
    budgetUnit: 'day',
    description:
      'Семья из четырёх человек. Готовить по воскресеньям суп, два горячих блюда и гарниры. Продукты закажем сами.',
  },
  {
    category: 'carer',
    title: 'Уход после операции, на месяц',
    schedule: 'temporary',
    budget: 450,
    budgetUnit: 'hour',
    description:
      'Отец восстанавливается после замены сустава. Нужно помогать вставать, делать упражнения и выходить во двор.',
  },
  {
    category: 'tutor',
    title: 'Английский для школьницы',
    schedule: 'part_time',
    budget: 1200,
    budgetUnit: 'hour',
    description:
      'Дочери девять лет, стесняется говорить. Хотим живые занятия с играми, а не только учебник.',
  },
  {
    category: 'driver',
    title: 'Водитель для поездок с детьми',
    schedule: 'part_time',
    budget: 750,
    budgetUnit: 'hour',
    description:
      'Утром отвезти двоих детей в школу, днём развезти по секциям. Машина наша, с детскими креслами.',
  },
  {
    category: 'cleaning',
    title: 'Генеральная уборка после ремонта',
    schedule: 'temporary',
    budget: 7000,
    budgetUnit: 'day',
    description:
      'Пустая двухкомнатная квартира: строительная пыль, три окна и лоджия. Работы примерно на два дня.',
  },
  {
    category: 'nanny',
    title: 'Няня для малыша 8 месяцев',
    schedule: 'full_time',
    budget: 600,
    budgetUnit: 'hour',
    description:
      'Выхожу на работу и ищу человека с опытом ухода за грудными детьми. Первые две недели будем вместе.',
  },
  {
    category: 'carer',
    title: 'Сиделка с проживанием, вахта',
    schedule: 'rotation',
    budget: 75000,
    budgetUnit: 'month',
    description:
      'Бабушке 86 лет, она в ясном уме, но почти не выходит. Две недели через две, отдельная комната и питание.',
  },
  {
    category: 'tutor',
    title: 'Физика: подготовка к экзамену',
    schedule: 'part_time',
    budget: 1800,
    budgetUnit: 'hour',
    description:
      'Выпускной класс, пробный экзамен написан на средний балл. Нужен план до мая и регулярные занятия.',
  },
  {
    category: 'other',
    title: 'Гулять с собакой днём',
    schedule: 'side_job',
    budget: 400,
    budgetUnit: 'hour',
    description:
      'Спокойный лабрадор, прогулка около часа по будням. После прогулки вымыть лапы и налить воды.',
  },
];
