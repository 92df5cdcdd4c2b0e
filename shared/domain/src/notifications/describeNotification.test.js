import { describeNotification } from './describeNotification.js';
import { NOTIFICATION_KIND, NOTIFICATION_SETTING_BY_KIND } from './notificationKinds.js';

const PARAMS = {
  text: 'Добрый день',
  vacancyTitle: 'Няня',
  status: 'declined',
  inviteAt: Date.parse('2027-01-15T05:00:00Z'),
  cityId: 'almaty',
  rating: 5,
  targetType: 'review',
};

describe.each(Object.values(NOTIFICATION_KIND))('%s', (kind) => {
  it.each(['ru', 'en'])('has a complete text in %s', (language) => {
    const { title, body } = describeNotification({ kind, params: PARAMS }, { language });
    expect(`${title} ${body}`).not.toContain('undefined');
  });

  it('belongs to a notification setting', () => {
    expect(NOTIFICATION_SETTING_BY_KIND[kind]).toBeDefined();
  });
});

it('gives an interview time in the time of its city', () => {
  const notification = { kind: NOTIFICATION_KIND.INVITATION_CREATED, params: PARAMS };
  const { body } = describeNotification(notification, { language: 'ru', actorName: 'Динара' });
  expect(body).toBe('Динара · 15 января, 10:00');
});

it.each(['<b>Имя</b>', '{{count}}', '$t(key)', 'Әлия'])(
  'shows the name %j as typed',
  (actorName) => {
    const notification = { kind: NOTIFICATION_KIND.MESSAGE, params: PARAMS };
    expect(describeNotification(notification, { language: 'ru', actorName }).title).toBe(actorName);
  },
);
