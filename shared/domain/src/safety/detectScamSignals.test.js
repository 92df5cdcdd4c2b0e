import { SCAM_SIGNAL, detectScamSignals } from './detectScamSignals.js';

describe('detectScamSignals', () => {
  test.each([
    'Для оформления переведите 500 рублей на карту',
    'Нужно внести залог 3000 ₽ за форму',
    'Оплатите страховку, и завтра выходите',
    'Работаю только по предоплате',
    'Требуется вступительный взнос',
    'Сначала переведите 2000 тг на этот номер',
    'Скиньте денег на билет, и я приеду',
    'Вам необходимо оплатить регистрацию в нашей базе',
    'ВНЕСИТЕ   ПРЕДОПЛАТУ!!!',
    'Пeрeвeдитe кoмиссию 300р',
    'Здравствуйте! Вы нам подходите. Оплатите медкнижку у нашего партнёра.',
    'Купите подарочную карту и пришлите фото',
    'Please pay the registration fee of $50',
    'You need to send a deposit to secure the job',
    'Transfer 500 rubles first',
    'A small deposit is required',
    'Send the money in advance',
  ])('reports a prepayment in "%s"', (text) => {
    expect(detectScamSignals(text)).toEqual([SCAM_SIGNAL.PREPAYMENT]);
  });

  test.each([
    'Пришлите данные карты для зарплаты',
    'Назовите три цифры с обратной стороны',
    'Нужен номер карты, срок действия и CVC',
    'Сфотографируйте карту с двух сторон',
    'Скиньте фото вашей банковской карты',
    'Скажите пин-код от карты',
    'Введите логин и пароль от Сбербанка',
    'Send me your card details',
    'What’s the CVV?',
    'I need the three digits on the back',
  ])('reports card details in "%s"', (text) => {
    expect(detectScamSignals(text)).toEqual([SCAM_SIGNAL.CARD_DETAILS]);
  });

  test.each([
    'Назовите код из смс',
    'Продиктуйте, пожалуйста, код из SMS',
    'Сейчас вам придёт код. Назовите его',
    'Скиньте смс-код',
    'Какой код вам пришёл?',
    'Сообщите код подтверждения, никому больше не говорите',
    'Наз\u200Bовите к\u00ADод из сообщения',
    'Tell me the code from the SMS',
    'Please share the verification code',
    'Read me the code you just received',
  ])('reports a one-time code in "%s"', (text) => {
    expect(detectScamSignals(text)).toEqual([SCAM_SIGNAL.SMS_CODE]);
  });

  test.each([
    '',
    'Оплата раз в неделю на карту',
    'Код домофона 25',
    'Скажите код домофона',
    'Напишите код от подъезда в смс',
    'Переведу зарплату на карту в пятницу',
    'Переведите, пожалуйста, 3000 рублей за уборку на карту',
    'Пришлите номер карты, переведу за смену',
    'Ставка 500 рублей в час, аванс 15-го числа',
    'Можем заплатить аванс заранее',
    'Предоплата не нужна',
    'Работаю без предоплаты, оплатите после уборки',
    'Никаких взносов вносить не надо',
    'Оформление по договору, страховку оплачиваем мы',
    'Для оформления пришлите копию паспорта',
    'Никому не сообщайте код из смс',
    'Напишите заранее, если опаздываете',
    'Пришлите заранее список продуктов',
    'Оплатите занятия за месяц вперёд, если удобно',
    'Переведите ребёнка через дорогу',
    'Пришлите фото медицинской карты',
    'Отправьте точку на карте',
    'Пришлю код в сообщении, когда подойдёте',
    'We pay weekly by bank transfer',
    'I can pay in advance',
    'The pay is 500 rubles an hour',
    'The door code is 2580',
    'Text me the gate code when you get there',
    'No deposit is required',
    'Never share your verification code',
    'Please send your references in advance',
  ])('reports nothing in "%s"', (text) => {
    expect(detectScamSignals(text)).toEqual([]);
  });

  test('reports each signal of a message once', () => {
    const text = 'Внесите залог. Потом внесите взнос. Назовите CVV и код из смс.';

    expect(detectScamSignals(text)).toEqual(Object.values(SCAM_SIGNAL));
  });

  test.each(['код ', 'а', '1', 'нужно ', '. '])(
    'finds a request after 100,000 repetitions of "%s"',
    (fragment) => {
      const text = `${fragment.repeat(100_000)} назовите CVV`;

      expect(detectScamSignals(text)).toEqual([SCAM_SIGNAL.CARD_DETAILS]);
    },
  );
});
