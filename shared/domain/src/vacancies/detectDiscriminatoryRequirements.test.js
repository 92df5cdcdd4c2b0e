import { detectDiscriminatoryRequirements } from './detectDiscriminatoryRequirements.js';

describe('detectDiscriminatoryRequirements', () => {
  test.each([
    ['Нужна женщина для уборки', ['sex']],
    ['Ищем аккуратную девушку', ['sex']],
    ['Водитель-мужчина', ['sex']],
    ['Мужчинам просьба не беспокоить', ['sex']],
    ['Пол: женский', ['sex']],
    ['Female nanny wanted', ['sex']],
    ['Няня для девочки 3 лет, до 45 лет', ['age']],
    ['Возраст 25–45', ['age']],
    ['Сиделка для мамы НЕ СТАРШЕ 55', ['age']],
    ['Ищем молодую энергичную няню', ['age']],
    ['Без пенсионеров', ['age']],
    ['Candidates aged 25 to 40', ['age']],
    ['Только славянка', ['ethnicity']],
    ['Нужна русская няня', ['ethnicity']],
    ['Приезжих не рассматриваем', ['ethnicity']],
    ['Slavic appearance', ['ethnicity']],
    ['Требуется женщина до 50 лет славянской внешности', ['sex', 'age', 'ethnicity']],
  ])('reports %j', (text, expectedTraits) => {
    expect(detectDiscriminatoryRequirements(text)).toEqual(expectedTraits);
  });

  test.each([
    '',
    'Няня для девочки 3 лет',
    'Сиделка для мамы, 78 лет',
    'Сиделка для женщины 65 лет после операции',
    'Ищем сиделку пожилому мужчине',
    'Нужна помощь: женщина 80 лет, ходит сама',
    'Опыт работы с детьми от 3 до 7 лет',
    'Опыт ухода за пожилыми от 65 лет',
    'Стаж от 20 лет',
    'Двое детей, возраст 2 и 5',
    'Молодая семья ищет няню',
    'Репетитор по русскому языку, только русский язык на занятиях',
    'Русская и казахская кухня, национальные блюда',
    'Национальность не важна',
    'Метро «Славянский бульвар», с 9 до 18, до 20 часов в неделю',
    'Nanny for a 3-year-old girl',
    'Carer for my mother, aged 78',
  ])('accepts %j', (text) => {
    expect(detectDiscriminatoryRequirements(text)).toEqual([]);
  });
});
