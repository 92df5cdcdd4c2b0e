const RUSSIAN_NAMES = {
  female: `Марина Галина Ольга Наталья Татьяна Светлана Ирина Людмила Анна Надежда Юлия Дарья
    Валентина Екатерина Полина Вера Лариса Ксения Гульнара Алина Нина Тамара Зарина Софья`.split(
    /\s+/,
  ),
  male: 'Сергей Андрей Михаил Игорь Дмитрий Рустам Павел Виктор'.split(' '),
};

const KAZAKH_NAMES = {
  female: 'Айгерим Динара Асель Гульмира Әлия Сауле Мадина Жанна Ольга Айнур Ирина Раушан'.split(
    ' ',
  ),
  male: 'Тимур Ерлан Данияр Арман Александр'.split(' '),
};

/**
 * The cities of the demo data. Listings gather around `districts`, given as `[lat, lng]`; the
 * centre is listed more than once because a search without a position starts there.
 * `priceFactor` converts a Moscow price to the city's level and currency.
 */
export const DEMO_CITIES = [
  {
    cityId: 'moscow',
    workerCount: 90,
    vacancyCount: 32,
    names: RUSSIAN_NAMES,
    citizenship: 'Россия',
    languages: ['ru'],
    priceFactor: 1,
    priceStep: 50,
    districts: [
      [55.752, 37.616],
      [55.752, 37.616],
      [55.764, 37.593],
      [55.736, 37.628],
      [55.759, 37.649],
      [55.729, 37.578],
      [55.805, 37.515],
      [55.69, 37.53],
      [55.79, 37.68],
      [55.65, 37.745],
    ],
  },
  {
    cityId: 'saint-petersburg',
    workerCount: 30,
    vacancyCount: 14,
    names: RUSSIAN_NAMES,
    citizenship: 'Россия',
    languages: ['ru'],
    priceFactor: 0.85,
    priceStep: 50,
    districts: [
      [59.927, 30.318],
      [59.931, 30.355],
      [59.964, 30.305],
      [59.941, 30.262],
      [59.866, 30.321],
    ],
  },
  {
    cityId: 'almaty',
    workerCount: 30,
    vacancyCount: 14,
    names: KAZAKH_NAMES,
    citizenship: 'Казахстан',
    languages: ['ru', 'kk'],
    priceFactor: 3.5,
    priceStep: 100,
    districts: [
      [43.25, 76.917],
      [43.25, 76.917],
      [43.258, 76.946],
      [43.229, 76.955],
      [43.225, 76.87],
    ],
  },
];

/**
 * @param {import('./random.js').Random} random
 * @param {{districts: number[][]}} demoCity
 * @returns {{lat: number, lng: number}} A point within about 1.5 km of a district's centre.
 */
export function pickPoint(random, { districts }) {
  const [lat, lng] = random.pickItem(districts);
  return {
    lat: lat + random.getInteger(-10, 10) / 1000,
    lng: lng + random.getInteger(-18, 18) / 1000,
  };
}

/**
 * @param {number} moscowPrice In roubles.
 * @param {{priceFactor: number, priceStep: number}} demoCity
 * @returns {number} A round price in the city's currency.
 */
export function convertPrice(moscowPrice, { priceFactor, priceStep }) {
  const step = moscowPrice >= 20_000 ? priceStep * 100 : priceStep;
  return Math.round((moscowPrice * priceFactor) / step) * step;
}
