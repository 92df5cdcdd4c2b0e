/** What a suspicious message asks for. */
export const SCAM_SIGNAL = {
  PREPAYMENT: 'prepayment',
  CARD_DETAILS: 'card_details',
  SMS_CODE: 'sms_code',
};

/**
 * Matches any of the given phrases as whole words of a normalized sentence, in which words are
 * separated by one space. `\b` is not used because it ignores Cyrillic. In a phrase, `*` stands
 * for a word ending and `…` for up to four words. Every repetition is bounded, so matching is
 * linear in the length of the text.
 */
function createPattern(...phraseLists) {
  const source = phraseLists
    .join('|')
    .replace(/\*/g, '[^ ]{0,12}')
    .replace(/ … /g, ' (?:[^ ]{1,30} ){0,4}');
  return new RegExp(` (?:${source}) `);
}

const DISCLOSURE_REQUEST = createPattern(
  '(?:назови|скажи|подскажи|сообщи|пришли|вышли|отправь|перешли|продиктуй|напиши|скинь|введи|укажи|дай|передай|покажи|сфотографируй|сфоткай)(?:те)?',
  'назвать|сказать|сообщить|прислать|отправить|переслать|продиктовать|написать|скинуть|ввести|указать',
  'назовете|скажете|пришлете|продиктуете|скинете|нуж(?:ен|на|но|ны)|потребу(?:ется|ются)|какой|жду',
  'send|tell|give|share|read|forward|text|enter|type|provide|need|confirm|show|what is|whats',
);

const PAYMENT_REQUEST = createPattern(
  '(?:переведи|оплати|заплати|внеси|перечисли|скинь|отправь|пришли|закинь|пополни|доплати|оставь|сделай|купи)(?:те)?',
  '(?:нужно|надо|необходимо|требуется|придется|должн[аы]|должен|прошу|можете|осталось) … (?:перевести|оплатить|заплатить|внести|перечислить|скинуть|оставить|сделать)',
  '(?:нуж(?:ен|на)|требуется|необходима?|обязател(?:ен|ьна)|только по|с вас) … (?:предоплат*|залог|взнос|депозит)',
  '(?<! (?:i|we|ill|will|can|they|to|the|your|bank|usually) )(?:send|transfer|pay|wire|buy|make)',
  'you (?:will )?(?:need to|have to|must|should) (?:first )?(?:send|transfer|pay|wire|buy|make)',
  '(?:deposit|fee|prepayment) (?:is )?required',
);

const ADVANCE_PAYMENT = createPattern(
  'предоплат*|залог*|взнос*|депозит*|комисси[юяи]|страховк[уаи]|пошлин*|задат(?:ок|ка)|подарочн* (?:карт|сертификат)*',
  '(?:за|для) … (?:оформлени|регистраци|трудоустройств|активаци|бронировани|верификаци)*',
  '(?:оплат|заплат)* … (?:оформление|регистрацию|трудоустройство|пропуск|бронь|доступ|униформу|медкнижку)',
  'prepayment|deposit|upfront|up front|advance payment|gift cards?',
  '(?:registration|processing|application|training|insurance|activation|agency|booking) fees?',
  'to (?:register|secure|reserve|activate)|for (?:the |your )?(?:registration|paperwork|uniform)',
);

const MONEY = createPattern(
  '\\d{1,7} ?(?:р|руб*|тг|тенге|тыс*|rub*|roubles?|tenge|dollars?|usd)|тысяч*|рублей|тенге|деньги|денег|сумму|аванс',
  'на (?:эту |мою |нашу )?(?:карту|счет|кошелек)|(?:оплат|заплат)(?:и|ите|ить)',
  'предоплат*|залог*|взнос*|депозит*|комисси[юяи]|пошлин*|задат(?:ок|ка)|подарочн* (?:карт|сертификат)*',
  'money|pay|payment|prepayment|deposit|fees?|transfer|wire|gift cards?',
);

const PAYMENT_BEFORE_WORK = createPattern(
  'заранее|вперед|сначала|до (?:встречи|собеседования|выхода)|перед (?:встречей|собеседованием)',
  'на (?:билет|дорогу|проезд)*',
  'in advance|first(?= $)|first (?:you|pay|send|transfer)|before (?:we meet|the interview|you start|i start)',
);

const CARD_SECRET = createPattern(
  'cvv2?|cvc2?|(?:пин|pin)(?: ?код*| code)?(?: от| с)? (?:вашей |your )?(?:карты|card)|card pin',
  '(?:три|3) цифр* … (?:оборот|обратн|карт|сзади)*|(?:код|цифры) … (?:оборот|обратн)* … карты',
  '(?:данные|реквизиты|фото*|срок действия|срок) (?:вашей |своей |твоей )?(?:банковской )?карт(?:ы|очки)',
  'номер … карты … срок*|карту с (?:двух|обеих) сторон',
  '(?:пароль|логин) … (?:банка|сбербанк*|сбера|госуслуг|каспи|kaspi)',
  'card (?:details|data|expiry|expiration|security code)|(?:photo|picture) of (?:your |the )(?:bank |credit |debit )?card',
  '(?:three|3) digits … back|card number … (?:expiry|expiration)|bank(?:ing)? (?:password|login)',
);

const ONE_TIME_CODE = createPattern(
  '(?:код|кода|коды|кодик|пароль|цифры) … (?:смс*|sms|сообщени*|пуш*|банка|госуслуг)|(?:смс|sms) (?:код|пароль)*',
  'код* подтверждения|(?:проверочн|одноразов|секретн)* (?:код|пароль)*',
  '(?:придет|пришел|пришла|пришло|поступит) … (?:код|кодом)|код … (?:придет|пришел|поступит)',
  '(?:sms|verification|confirmation|one time|login|6 digit|six digit) (?:code|password)|otp',
  'code … (?:sms|text|message|bank|received|get|got)',
);

const ENTRANCE_CODE = createPattern(
  'домофон*|подъезд*|двер*|калитк*|ворот*|шлагбаум*|сигнализаци*|вайфа*|посылк*|заказ*|постамат*',
  'wi ?fi|door|gate|intercom|entry|entrance|alarm|building|parcel|locker',
);

const NEGATION = createPattern(
  'не (?:нуж*|надо|требу*|бер(?:у|ем)|прошу|просим|буду|будем)',
  'без (?:предоплат|залог|взнос|комисси)*|никак(?:их|ой|ого)',
  '(?:never|dont|do not|wont|no need to) (?:send|tell|give|share|pay|transfer|need|ask)|(?:no|without) (?:any )?(?:deposit|prepayment|fees?|upfront)',
);

const WAGES = createPattern(
  'зарплат*|смен[уыа]|недел[юи]|месяц*|уро[кв]*|заняти*|уборк[уи]|продукт*|кружок|секцию|курьер*',
  'wages?|salary|shifts?|weekly|monthly|lessons?|groceries',
);

/**
 * A rule fires on a sentence that matches every `required` pattern and no `excluded` one.
 * @type {{signal: string, required: RegExp[], excluded: RegExp[]}[]}
 */
export const SCAM_RULES = [
  {
    signal: SCAM_SIGNAL.PREPAYMENT,
    required: [PAYMENT_REQUEST, ADVANCE_PAYMENT, MONEY],
    excluded: [NEGATION],
  },
  {
    signal: SCAM_SIGNAL.PREPAYMENT,
    required: [PAYMENT_REQUEST, PAYMENT_BEFORE_WORK, MONEY],
    excluded: [NEGATION, WAGES],
  },
  {
    signal: SCAM_SIGNAL.CARD_DETAILS,
    required: [DISCLOSURE_REQUEST, CARD_SECRET],
    excluded: [NEGATION],
  },
  {
    signal: SCAM_SIGNAL.SMS_CODE,
    required: [DISCLOSURE_REQUEST, ONE_TIME_CODE],
    excluded: [NEGATION, ENTRANCE_CODE],
  },
];
