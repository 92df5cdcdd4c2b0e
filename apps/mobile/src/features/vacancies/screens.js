import { CloseVacancyScreen } from './screens/CloseVacancyScreen.js';
import { MatchingWorkersScreen } from './screens/MatchingWorkersScreen.js';
import { VacancyDetailScreen } from './screens/VacancyDetailScreen.js';
import { VacancyEditorScreen } from './screens/VacancyEditorScreen.js';

/** Stack screens by route name. */
export const screens = {
  CloseVacancy: CloseVacancyScreen,
  MatchingWorkers: MatchingWorkersScreen,
  VacancyDetail: VacancyDetailScreen,
  VacancyEditor: VacancyEditorScreen,
};
