import { appendOlderPage, mergeLatestPage } from './messageHistory.js';

function buildPage(ids, hasOlder = true) {
  return { messages: [...ids].map((id) => ({ id })), hasOlder };
}

test('keeps the messages that slide out of the live page', () => {
  const history = mergeLatestPage(buildPage('54321', false), buildPage('765'));

  expect(history).toEqual(buildPage('7654321', false));
});

test('starts over when messages may be missing between the page and the history', () => {
  expect(mergeLatestPage(buildPage('321', false), buildPage('987'))).toEqual(buildPage('987'));
});

test('drops a local write that the server refused', () => {
  expect(mergeLatestPage(buildPage('x5432'), buildPage('543'))).toEqual(buildPage('5432'));
});

test('appends an older page', () => {
  const history = appendOlderPage(buildPage('543'), buildPage('21', false), '3');

  expect(history).toEqual(buildPage('54321', false));
});

test('ignores an older page that arrives after the history has started over', () => {
  expect(appendOlderPage(buildPage('987'), buildPage('21'), '3')).toEqual(buildPage('987'));
});
