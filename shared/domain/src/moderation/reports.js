import { DAY_MS, REPORT_TARGET_TYPE } from '../core/index.js';

/**
 * The reported content at the time of the report.
 * @typedef {object} ReportSnapshot
 * @property {string} title
 * @property {string} text
 * @property {string | null} photo The thumbnail of a profile photo, as base64 JPEG.
 * @property {number | null} rating
 * @property {string | null} reply
 */

/**
 * @typedef {object} Report
 * @property {string} id
 * @property {string} caseId
 * @property {string} reporterId
 * @property {string} reason A `REPORT_REASON` value.
 * @property {string} comment
 * @property {ReportSnapshot} snapshot
 * @property {string} snapshotHash
 * @property {string} status A `REPORT_STATUS` value.
 * @property {number} createdAt
 */

/**
 * The reports of one target.
 * @typedef {object} ModerationCase
 * @property {string} id
 * @property {string} targetType A `REPORT_TARGET_TYPE` value.
 * @property {string} targetId
 * @property {string | null} conversationId
 * @property {string} targetOwnerId
 * @property {string | null} subjectId The worker whom a review is about, or the author whom a reply answers.
 * @property {string} excerpt
 * @property {string} snapshotHash Of the latest report.
 * @property {boolean} canHide False for a person who has no worker profile.
 * @property {string | null} hiddenReason The `HIDDEN_REASON` that this case has put on its target.
 * @property {string} status A `REPORT_STATUS` value.
 * @property {string[]} reporterIds Since the case was last opened.
 * @property {string[]} dismissedReporterIds Not counted again until the content changes.
 * @property {string[]} reasons The distinct reasons since the case was last opened.
 * @property {string | null} decision A `REPORT_DECISION` value.
 * @property {number} version Grows with each opening and decision.
 * @property {number} openedAt
 * @property {number | null} decidedAt
 */

/** Limits of reports. */
export const REPORT_LIMITS = {
  AUTO_HIDE_REPORTER_COUNT: 3,
  COMMENT_MAX_LENGTH: 500,
  REPORT_MAX_COUNT: 10,
  REPORT_WINDOW_MS: DAY_MS,
};

/** Life cycle of a report and of its case. */
export const REPORT_STATUS = { OPEN: 'open', RESOLVED: 'resolved' };

/** Outcomes of a case. `restore` also dismisses reports on content that is still visible. */
export const REPORT_DECISION = { HIDE: 'hide', RESTORE: 'restore' };

/** Preset reasons for a report. */
export const REPORT_REASON = {
  FRAUD: 'fraud',
  ABUSE: 'abuse',
  FALSE_INFORMATION: 'false_information',
  DISCRIMINATION: 'discrimination',
  AGENCY: 'agency',
  PERSONAL_DATA: 'personal_data',
  SPAM: 'spam',
  OTHER: 'other',
};

const { FRAUD, ABUSE, FALSE_INFORMATION, DISCRIMINATION, AGENCY, PERSONAL_DATA, SPAM, OTHER } =
  REPORT_REASON;

/** The reasons that apply to each `REPORT_TARGET_TYPE`, in display order. */
export const REPORT_REASONS_BY_TARGET_TYPE = {
  [REPORT_TARGET_TYPE.PROFILE]: [FRAUD, FALSE_INFORMATION, ABUSE, AGENCY, SPAM, OTHER],
  [REPORT_TARGET_TYPE.VACANCY]: [FRAUD, DISCRIMINATION, ABUSE, AGENCY, SPAM, OTHER],
  [REPORT_TARGET_TYPE.REVIEW]: [FALSE_INFORMATION, ABUSE, PERSONAL_DATA, SPAM, OTHER],
  [REPORT_TARGET_TYPE.REPLY]: [ABUSE, PERSONAL_DATA, FALSE_INFORMATION, SPAM, OTHER],
  [REPORT_TARGET_TYPE.MESSAGE]: [FRAUD, ABUSE, DISCRIMINATION, SPAM, OTHER],
};

/**
 * @param {Pick<ModerationCase, 'reporterIds' | 'dismissedReporterIds' | 'canHide' | 'hiddenReason'>} moderationCase
 * @returns {boolean} Whether its open reports hide a target that the case has not hidden yet.
 */
export function shouldAutoHide({ reporterIds, dismissedReporterIds, canHide, hiddenReason }) {
  const reporterCount = reporterIds.filter((id) => !dismissedReporterIds.includes(id)).length;
  return canHide && !hiddenReason && reporterCount >= REPORT_LIMITS.AUTO_HIDE_REPORTER_COUNT;
}

/**
 * @param {Pick<ModerationCase, 'targetOwnerId' | 'subjectId' | 'reporterIds'>} moderationCase
 * @param {string} userId
 * @returns {boolean} Whether the user owns the content, is its subject or reported it.
 */
export function isPartyToCase({ targetOwnerId, subjectId, reporterIds }, userId) {
  return [targetOwnerId, subjectId, ...reporterIds].includes(userId);
}
