import { INVITATION_STATUS, ROLE, VALIDATION_CODE } from '../core/index.js';
import {
  canTransitionInvitation,
  createInvitationFormSchema,
  getInvitationTimeMs,
  getMessagePreview,
} from './index.js';

describe('getMessagePreview', () => {
  test('joins lines', () => {
    expect(getMessagePreview(' Добрый день!\n\nКогда удобно? ')).toBe('Добрый день! Когда удобно?');
  });

  test('truncates between emoji', () => {
    expect(getMessagePreview(`a${'🙂'.repeat(200)}`)).toBe(`a${'🙂'.repeat(139)}…`);
  });
});

describe('invitations', () => {
  test('10:00 in Almaty is 05:00 UTC', () => {
    const timeMs = getInvitationTimeMs({ cityId: 'almaty', date: '2030-03-01', time: '10:00' });

    expect(new Date(timeMs).toISOString()).toBe('2030-03-01T05:00:00.000Z');
  });

  test('the worker answers, the employer cancels, and both outcomes are final', () => {
    const statuses = Object.values(INVITATION_STATUS);
    const allowedTransitions = statuses.flatMap((from) =>
      statuses.flatMap((to) =>
        [ROLE.WORKER, ROLE.EMPLOYER]
          .filter((role) => canTransitionInvitation({ from, to, role }))
          .map((role) => `${role}: ${from} > ${to}`),
      ),
    );

    expect(allowedTransitions).toEqual([
      'worker: pending > accepted',
      'worker: pending > declined',
      'employer: pending > cancelled',
      'worker: accepted > declined',
      'employer: accepted > cancelled',
    ]);
  });

  describe('the form at 12:00 in Moscow', () => {
    const schema = createInvitationFormSchema({
      cityId: 'moscow',
      getNowMs: () => Date.parse('2030-03-01T09:00:00Z'),
    });
    const values = { date: '2030-03-01', place: ' Кафе ' };

    test('refuses 12:00 at the time field', async () => {
      await expect(schema.validate({ ...values, time: '12:00' })).rejects.toMatchObject({
        path: 'time',
        message: VALIDATION_CODE.TIME_IN_PAST,
      });
    });

    test('accepts 12:01 and trims the place', async () => {
      await expect(schema.validate({ ...values, time: '12:01' })).resolves.toMatchObject({
        place: 'Кафе',
      });
    });
  });
});
