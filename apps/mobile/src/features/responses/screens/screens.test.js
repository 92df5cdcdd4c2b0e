import { buildResponse, buildVacancy } from '@podmoga/dev-seed/builders.js';
import { DomainError, ERROR_CODE, HOUR_MS, LISTED_RESPONSE_STATUSES } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ResponseEditorScreen } from './ResponseEditorScreen.js';
import { VacancyResponsesScreen } from './VacancyResponsesScreen.js';

const VACANCY = { id: 'v1', ...buildVacancy({ employerId: 'user1' }) };
const params = { vacancyId: VACANCY.id };

describe('ResponseEditorScreen', () => {
  async function sendResponse(error) {
    function createResponse() {
      throw error;
    }
    await renderScreen(ResponseEditorScreen, {
      user: { roles: ['worker'] },
      params,
      callables: { createResponse },
    });
    fireEvent.changeText(screen.getByLabelText('Сопроводительное сообщение'), 'Живу рядом');
    fireEvent.press(screen.getByRole('button', { name: 'Отправить отклик' }));
  }

  it('says when the daily limit ends, and keeps the message', async () => {
    const retryAt = Date.now() + 3 * HOUR_MS;
    await sendResponse(new DomainError(ERROR_CODE.RESPONSE_LIMIT, { limit: 20, retryAt }));

    expect(await screen.findByText(/20 откликов.*через 3 часа/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Живу рядом')).toBeOnTheScreen();
  });

  it('treats a response stored by an earlier attempt as sent', async () => {
    await sendResponse(new DomainError(ERROR_CODE.ALREADY_RESPONDED));
    expect(await screen.findByText('Отклик отправлен')).toBeOnTheScreen();
  });
});

describe('VacancyResponsesScreen', () => {
  function renderResponse(fields, callables, queryData = []) {
    const response = buildResponse({ vacancy: VACANCY, workerId: 'w1', ...fields });
    const listKey = ['responses', 'received', 'v1', LISTED_RESPONSE_STATUSES, 20];
    return renderScreen(VacancyResponsesScreen, {
      params,
      callables,
      queryData: [
        [['vacancy', 'v1'], VACANCY],
        [listKey, [{ ...response, id: 'v1_w1', createdAt: Date.now() }]],
        ...queryData,
      ],
    });
  }

  it('marks a new response viewed when its profile is opened', async () => {
    const setResponseStatus = jest.fn();
    const { onNavigate } = await renderResponse({ message: 'Живу рядом' }, { setResponseStatus });

    fireEvent.press(screen.getByText('Живу рядом'));

    expect(onNavigate).toHaveBeenCalledWith('WorkerProfile', { workerId: 'w1', vacancyId: 'v1' });
    await waitFor(() =>
      expect(setResponseStatus).toHaveBeenCalledWith({ responseId: 'v1_w1', status: 'viewed' }),
    );
  });

  it('hides the message and the actions of a worker whom a moderator blocked', async () => {
    await renderResponse({ message: 'Живу рядом' }, {}, [
      [['publicUser', 'w1'], { blocked: true }],
    ]);

    expect(screen.getByText(/заблокирован/i)).toBeOnTheScreen();
    expect(screen.queryByText('Живу рядом')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Написать' })).toBeNull();
  });

  it('shows the end of a long cover message on request', async () => {
    await renderResponse({ message: `${'Живу рядом. '.repeat(40)}Звоните` });
    expect(screen.queryByText(/Звоните/)).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'Читать полностью' }));

    expect(screen.getByText(/Звоните/)).toBeOnTheScreen();
  });

  it('returns a declined response to the shortlist', async () => {
    const setResponseStatus = jest.fn();
    await renderResponse({ status: 'declined' }, { setResponseStatus });

    fireEvent.press(screen.getByRole('button', { name: 'Вернуть отклик' }));

    await waitFor(() =>
      expect(setResponseStatus).toHaveBeenCalledWith({
        responseId: 'v1_w1',
        status: 'shortlisted',
      }),
    );
  });

  it('offers only the transitions that an invited response has', async () => {
    await renderResponse({ status: 'invited' });

    expect(screen.getByRole('button', { name: 'Отказать' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'На заметку' })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Пригласить' })).toBeNull();
  });
});
