import { ResponseEditorScreen } from './screens/ResponseEditorScreen.js';
import { VacancyResponsesScreen } from './screens/VacancyResponsesScreen.js';

/** Stack screens by route name. */
export const screens = {
  ResponseEditor: ResponseEditorScreen,
  VacancyResponses: VacancyResponsesScreen,
};
