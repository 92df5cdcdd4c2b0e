import { RESPONSE_STATUS } from '../core/enums.js';
import { canSetResponseStatus, canTransitionResponse } from './responseStatus.js';

const STATUSES = Object.values(RESPONSE_STATUS);

test('allows withdrawal only before an invitation or a refusal', () => {
  const sourceStatuses = STATUSES.filter((status) => canTransitionResponse(status, 'withdrawn'));
  expect(sourceStatuses).toEqual(['sent', 'viewed', 'shortlisted']);
});

test('allows no change after withdrawal', () => {
  expect(STATUSES.filter((status) => canTransitionResponse('withdrawn', status))).toEqual([]);
});

test('lets the employer reconsider a declined response', () => {
  expect(canTransitionResponse('declined', 'shortlisted')).toBe(true);
});

test('allows no change after a hire', () => {
  const response = { status: 'shortlisted', hired: true };
  expect(STATUSES.filter((status) => canSetResponseStatus(response, status))).toEqual([]);
});
