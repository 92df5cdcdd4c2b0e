import { AuditLogScreen } from './screens/AuditLogScreen.js';
import { CreateReportScreen } from './screens/CreateReportScreen.js';
import { ModeratedUsersScreen } from './screens/ModeratedUsersScreen.js';
import { ModerationQueueScreen } from './screens/ModerationQueueScreen.js';
import { ReportDetailScreen } from './screens/ReportDetailScreen.js';
import { VerificationDetailScreen } from './screens/VerificationDetailScreen.js';

/** Stack screens by route name. */
export const screens = { CreateReport: CreateReportScreen };

/** Stack screens that are registered only for moderators. */
export const moderatorScreens = {
  ModerationQueue: ModerationQueueScreen,
  VerificationDetail: VerificationDetailScreen,
  ReportDetail: ReportDetailScreen,
  ModeratedUsers: ModeratedUsersScreen,
  AuditLog: AuditLogScreen,
};
