import { buildThreadItems } from './buildThreadItems.js';

const NOON_MS = new Date(2030, 2, 1, 12).getTime();

function buildMessage(id, fields) {
  return { id, senderId: 'me', sentAt: NOON_MS, readAt: null, ...fields };
}

function buildEntry(clientId, status, updatedAt = NOON_MS) {
  return { clientId, senderId: 'me', text: '', status, updatedAt };
}

function buildItems(sources) {
  const defaults = { messages: [], invitations: [], entries: [], snapshotAt: NOON_MS };
  return buildThreadItems({ ...defaults, userId: 'me', ...sources });
}

const describeItems = (sources) =>
  buildItems(sources).map(({ id, deliveryStatus }) => `${id} ${deliveryStatus}`);

test('an unacknowledged write is listed once, as pending', () => {
  const sources = { messages: [buildMessage('a')], entries: [buildEntry('a', 'pending')] };

  expect(describeItems(sources)).toEqual(['a pending']);
});

test('an acknowledged message is shown until a later snapshot replaces it', () => {
  const entries = [buildEntry('a', 'sent', NOON_MS - 1), buildEntry('b', 'sent', NOON_MS + 1)];

  expect(describeItems({ entries })).toEqual(['b sent']);
});

test('a read message marks the earlier ones read', () => {
  const messages = [
    buildMessage('d'),
    buildMessage('c', { readAt: NOON_MS }),
    buildMessage('b', { senderId: 'other' }),
    buildMessage('a'),
  ];

  expect(describeItems({ messages })).toEqual(['d sent', 'c read', 'b null', 'a read']);
});

test('a live invitation replaces its older copy', () => {
  const items = buildItems({
    messages: [buildMessage('a', { inviteStatus: 'pending' })],
    invitations: [buildMessage('a', { inviteStatus: 'accepted' }), buildMessage('unloaded')],
  });

  expect(items).toMatchObject([{ id: 'a', inviteStatus: 'accepted' }]);
});

test('the first message of each day starts it', () => {
  const sentAt = new Date(2030, 1, 28, 23, 59).getTime();
  const messages = [buildMessage('c'), buildMessage('b'), buildMessage('a', { sentAt })];

  expect(buildItems({ messages }).map(({ startsDay }) => startsDay)).toEqual([false, true, true]);
});
