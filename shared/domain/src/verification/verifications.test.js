import { getVerificationState } from './verifications.js';

const IDENTITY = { displayName: 'Марина', birthYear: 1980 };

it('has no state before the first submission', () => {
  expect(getVerificationState(null, IDENTITY)).toBe('none');
});

it.each([
  ['worker_passport', 'pending', {}, 'pending'],
  ['worker_passport', 'verified', {}, 'verified'],
  ['worker_passport', 'verified', { displayName: 'Мария' }, 'outdated'],
  ['worker_passport', 'verified', { birthYear: 1990 }, 'outdated'],
  ['worker_passport', 'pending', { displayName: 'Мария' }, 'outdated'],
  ['worker_passport', 'rejected', { displayName: 'Мария' }, 'rejected'],
  ['employer_id', 'verified', { birthYear: 1990 }, 'verified'],
])('reads a %s check that is %s, after the change %j, as %s', (kind, status, change, expected) => {
  const verification = { ...IDENTITY, kind, status };

  expect(getVerificationState(verification, { ...IDENTITY, ...change })).toBe(expected);
});
