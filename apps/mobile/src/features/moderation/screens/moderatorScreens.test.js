import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { AuditLogScreen } from './AuditLogScreen.js';
import { ModeratedUsersScreen } from './ModeratedUsersScreen.js';
import { ModerationQueueScreen } from './ModerationQueueScreen.js';
import { ReportDetailScreen } from './ReportDetailScreen.js';
import { VerificationDetailScreen } from './VerificationDetailScreen.js';

const MODERATOR = { roles: ['employer', 'moderator'] };

const VERIFICATION = {
  id: 'item1',
  userId: 'applicant',
  kind: 'employer_id',
  status: 'pending',
  submissionId: 'image1',
  docImageUrls: ['image1'],
  displayName: 'Тимур',
  birthYear: null,
  passportMasked: null,
  submittedAt: 1000,
};

const CASE = {
  id: 'item1',
  targetType: 'vacancy',
  targetOwnerId: 'owner',
  subjectId: null,
  excerpt: 'Няня за взнос',
  status: 'open',
  canHide: true,
  hiddenReason: null,
  decision: null,
  reporterIds: ['reporter'],
  reasons: ['fraud'],
  version: 3,
  openedAt: 1000,
  decidedAt: null,
};

const buildPages = (items) => ({ pages: [{ items, nextCursor: null }], pageParams: [null] });

function buildReport(text) {
  const snapshot = { title: 'Няня', text, photo: null, rating: null, reply: null };
  const fields = { reporterId: 'reporter', reason: 'fraud', comment: '', createdAt: 1000 };
  return { ...fields, id: text, status: 'open', snapshot, snapshotHash: text };
}

function renderDetail(
  component,
  item,
  { reports = [], currentContent = { isChanged: false }, queryData = [], callables } = {},
) {
  return renderScreen(component, {
    user: MODERATOR,
    params: { itemId: item.id },
    queryData: [
      [['moderationItem', item.id], item],
      [['caseReports', item.id, item.version], buildPages(reports)],
      [['currentContent', item.id], currentContent],
      ...queryData,
    ],
    callables,
  });
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

it('opens a case from the reports tab', async () => {
  const { onNavigate } = await renderScreen(ModerationQueueScreen, {
    user: MODERATOR,
    queryData: [[['moderationQueue', 'reports'], buildPages([CASE])]],
  });

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Жалобы' }));
  await pressButton(/Няня за взнос/);

  expect(onNavigate).toHaveBeenCalledWith('ReportDetail', { itemId: 'item1' });
});

it('starts on the reports when no documents are waiting', async () => {
  await renderScreen(ModerationQueueScreen, {
    user: MODERATOR,
    queryData: [
      [['moderationQueue', 'count', 'verifications'], 0],
      [['moderationQueue', 'count', 'reports'], 1],
      [['moderationQueue', 'reports'], buildPages([CASE])],
    ],
  });

  expect(screen.getByText('Няня за взнос')).toBeOnTheScreen();
});

describe('VerificationDetailScreen', () => {
  it.each([
    [200, 'В очереди: 200'],
    [1000, 'В очереди: 1000+'],
  ])('shows a queue of %d items as «%s»', async (count, expectedLabel) => {
    const queryData = [[['moderationQueue', 'count', 'verifications'], count]];

    await renderDetail(VerificationDetailScreen, VERIFICATION, { queryData });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('approves the submission that it shows', async () => {
    const decideVerification = jest.fn();
    const callables = { decideVerification, getVerificationImage: () => ({ base64: 'AA==' }) };
    await renderDetail(VerificationDetailScreen, VERIFICATION, { callables });

    await pressButton('Подтвердить');

    expect(await screen.findByText('Документы подтверждены')).toBeOnTheScreen();
    expect(decideVerification).toHaveBeenCalledWith({
      verificationId: 'item1',
      submissionId: 'image1',
      status: 'verified',
    });
  });

  it('disables approval while a photo has not loaded', async () => {
    await renderDetail(VerificationDetailScreen, VERIFICATION);

    expect(await screen.findByText('Фото не загрузилось')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Подтвердить' })).toBeDisabled();
  });
});

describe('ReportDetailScreen', () => {
  it('shows each reported version of the content', async () => {
    const reports = [buildReport('Новый текст'), buildReport('Прежний текст')];

    await renderDetail(ReportDetailScreen, CASE, { reports });

    expect(screen.getByText('Новый текст')).toBeOnTheScreen();
    expect(screen.getByText('Прежний текст')).toBeOnTheScreen();
  });

  it('shows the version that the owner has corrected since the report', async () => {
    const currentContent = { snapshot: buildReport('Без взноса').snapshot, isChanged: true };

    await renderDetail(ReportDetailScreen, CASE, { currentContent });

    expect(screen.getByText('После жалобы есть изменения')).toBeOnTheScreen();
    expect(screen.getByText('Без взноса')).toBeOnTheScreen();
  });

  it('says that the owner has deleted the content', async () => {
    await renderDetail(ReportDetailScreen, CASE, { currentContent: null });

    expect(screen.getByText('Автор уже удалил публикацию')).toBeOnTheScreen();
  });

  it('removes a decided case from the loaded queue without reading it again', async () => {
    const queryKey = ['moderationQueue', 'reports'];
    const otherCase = { ...CASE, id: 'item2' };
    const { queryClient } = await renderDetail(ReportDetailScreen, CASE, {
      queryData: [[queryKey, buildPages([CASE, otherCase])]],
      callables: { resolveReport: jest.fn() },
    });

    await pressButton('Скрыть');

    await screen.findByText('Публикация скрыта');
    expect(queryClient.getQueryData(queryKey)).toEqual(buildPages([otherCase]));
  });

  it('says so when another moderator decided first', async () => {
    const resolveReport = jest.fn().mockRejectedValue(new DomainError(ERROR_CODE.ALREADY_DECIDED));
    await renderDetail(ReportDetailScreen, CASE, { callables: { resolveReport } });

    await pressButton('Скрыть');

    expect(await screen.findByText(/уже рассмотрено или изменилось/)).toBeOnTheScreen();
    expect(resolveReport).toHaveBeenCalledWith({ caseId: 'item1', version: 3, decision: 'hide' });
  });

  it("offers no decision on the moderator's own case", async () => {
    await renderDetail(ReportDetailScreen, { ...CASE, targetOwnerId: 'user1' });

    expect(screen.getByText(/рассмотрит другой модератор/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Скрыть' })).toBeNull();
  });
});

it('finds an account by a phone number as typed', async () => {
  const contact = { kind: 'phone', value: '+79161234567' };
  const account = { id: 'owner', displayName: 'Тимур', roles: [], cityId: null, createdAt: 0 };
  await renderScreen(ModeratedUsersScreen, {
    user: MODERATOR,
    queryData: [[['moderatedUsers', 'contact', contact], buildPages([account])]],
  });

  await fireEventAsync.changeText(screen.getByLabelText('Телефон или почта'), '8 916 123-45-67');

  expect(await screen.findByText('Тимур')).toBeOnTheScreen();
});

describe('AuditLogScreen', () => {
  const ENTRY = { id: 'entry1', targetUserId: 'owner', targetName: 'Тимур', createdAt: 1000 };

  function renderAuditLog(fields) {
    const queryData = [[['auditLog', null], buildPages([{ ...ENTRY, ...fields }])]];
    return renderScreen(AuditLogScreen, { user: MODERATOR, queryData });
  }

  it('opens the case of an automatic hiding', async () => {
    const { onNavigate } = await renderAuditLog({ action: 'auto_hide_content', caseId: 'item1' });

    await pressButton(/Автоматически/);

    expect(onNavigate).toHaveBeenCalledWith('ReportDetail', { itemId: 'item1' });
  });

  it("opens the history of a blocked account, and labels a deleted moderator's entry", async () => {
    const { onNavigate } = await renderAuditLog({
      action: 'block_user',
      moderatorId: 'moderator',
      moderatorName: null,
    });

    await pressButton(/Модератор: Удалённый аккаунт/);

    expect(onNavigate).toHaveBeenCalledWith('AuditLog', { userId: 'owner' });
  });
});
