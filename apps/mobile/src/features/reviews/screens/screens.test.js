import { buildRatingSummary, DAY_MS, DomainError, ERROR_CODE } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { screen, userEvent } from '@testing-library/react-native';

import { MyReviewsScreen } from './MyReviewsScreen.js';
import { ReviewEditorScreen } from './ReviewEditorScreen.js';
import { ReviewReplyScreen } from './ReviewReplyScreen.js';
import { WorkerReviewsScreen } from './WorkerReviewsScreen.js';

function buildReview(fields) {
  return {
    id: 'review1',
    authorId: 'author1',
    workerId: 'worker1',
    rating: 4,
    text: 'Год с нашим сыном, ни одного опоздания.',
    createdAt: Date.now(),
    reply: null,
    replyAt: null,
    hadInterview: false,
    wasHired: false,
    hidden: false,
    hiddenReasons: [],
    ...fields,
  };
}

function renderList(Screen, review) {
  const { workerId } = review;
  const pages = { pages: [{ items: [review], nextCursor: null }], pageParams: [null] };
  return renderScreen(Screen, {
    params: { workerId },
    isOnline: false,
    queryData: [
      [['reviews', 'pages', workerId], pages],
      [['workerProfile', workerId], buildRatingSummary([0, 0, 0, 1, 0])],
      [['publicUser', review.authorId], null],
    ],
  });
}

const queryButton = (name) => screen.queryByRole('button', { name });

describe('WorkerReviewsScreen', () => {
  it('shows the distribution, the marks and a deleted author', async () => {
    await renderList(WorkerReviewsScreen, buildReview({ wasHired: true }));

    expect(screen.getByRole('progressbar', { name: 'Оценка 4: 1 отзыв' })).toBeOnTheScreen();
    expect(screen.getByText('Удалённый аккаунт')).toBeOnTheScreen();
    expect(screen.getByText('Работа в этой семье')).toBeOnTheScreen();
    expect(screen.queryByText('Было собеседование')).toBeNull();
  });

  it('opens a report of a review', async () => {
    const { onNavigate } = await renderList(WorkerReviewsScreen, buildReview());

    await userEvent.press(queryButton('Пожаловаться на отзыв'));

    const expectedParams = { targetType: 'review', targetId: 'review1' };
    expect(onNavigate).toHaveBeenCalledWith('CreateReport', expectedParams);
  });

  it("lets the review's author report its reply", async () => {
    const review = buildReview({ authorId: 'user1', reply: 'Неправда' });
    const { onNavigate } = await renderList(WorkerReviewsScreen, review);

    await userEvent.press(queryButton('Пожаловаться на ответ'));

    const expectedParams = { targetType: 'reply', targetId: 'review1' };
    expect(onNavigate).toHaveBeenCalledWith('CreateReport', expectedParams);
  });

  it('shows a review without its hidden reply', async () => {
    const review = buildReview({ reply: '', replyHiddenReasons: ['reports'] });
    await renderList(WorkerReviewsScreen, review);

    expect(screen.getByText(review.text)).toBeOnTheScreen();
    expect(screen.queryByText('Ответ помощника')).toBeNull();
  });
});

describe('MyReviewsScreen', () => {
  it('shows the worker why their reply is hidden, and offers no edit', async () => {
    const reply = { reply: '', replyAt: Date.now(), replyHiddenReasons: ['moderator'] };
    await renderList(MyReviewsScreen, buildReview({ workerId: 'user1', ...reply }));

    expect(screen.getByText(/Скрыто модератором/)).toBeOnTheScreen();
    expect(queryButton('Изменить ответ')).toBeNull();
  });

  it.each([
    [6, true],
    [8, false],
  ])('for a reply aged %i days, offers an edit: %s', async (ageDays, isEditExpected) => {
    const replyAt = Date.now() - ageDays * DAY_MS;
    await renderList(
      MyReviewsScreen,
      buildReview({ workerId: 'user1', reply: 'Спасибо', replyAt }),
    );

    expect(queryButton('Изменить ответ') !== null).toBe(isEditExpected);
    expect(queryButton('Ответить')).toBeNull();
  });
});

describe('ReviewEditorScreen', () => {
  function renderEditor({
    review = null,
    conversation = { lastMessageAt: 1 },
    worker = { displayName: 'Марина' },
  } = {}) {
    return renderScreen(ReviewEditorScreen, {
      params: { workerId: 'worker1' },
      queryData: [
        [['reviews', 'own', 'worker1'], review],
        [['conversation', 'user1_worker1'], conversation],
        [['publicUser', 'worker1'], worker],
        [['publicUser', 'user1'], { displayName: 'Елена' }],
      ],
    });
  }

  it('names a missing rating and a short text', async () => {
    await renderEditor();

    await userEvent.press(queryButton('Опубликовать'));

    expect(await screen.findByText('Поставьте оценку от 1 до 5')).toBeOnTheScreen();
    expect(screen.getByText('Напишите хотя бы 20 символов')).toBeOnTheScreen();
  });

  it.each([
    ['without a message', { conversation: { lastMessageAt: null } }, 'Отзыв пока недоступен'],
    ['for a deleted worker', { worker: null }, 'Этого аккаунта больше нет'],
    ['after 7 days', { review: buildReview({ authorId: 'user1', createdAt: 1 }) }, /Прошло 7 дней/],
  ])('has no form %s, and says why', async (_name, state, expectedText) => {
    await renderEditor(state);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Текст отзыва')).toBeNull();
  });
});

describe('ReviewReplyScreen', () => {
  it('shows a refusal and keeps the text', async () => {
    await renderScreen(ReviewReplyScreen, {
      params: { review: buildReview({ workerId: 'user1' }) },
      queryData: [[['publicUser', 'author1'], { displayName: 'Елена' }]],
      callables: {
        createReviewReply: () => {
          throw new DomainError(ERROR_CODE.ALREADY_REPLIED);
        },
      },
    });

    await userEvent.paste(screen.getByLabelText('Текст ответа'), 'Спасибо!');
    await userEvent.press(queryButton('Опубликовать'));

    expect(await screen.findByText('Вы уже ответили на этот отзыв.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Текст ответа')).toHaveDisplayValue('Спасибо!');
  });
});
