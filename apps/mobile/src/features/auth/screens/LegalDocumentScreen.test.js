import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { screen } from '@testing-library/react-native';
import { LegalDocumentScreen } from './LegalDocumentScreen.js';

it.each(['terms', 'dataConsent'])('names the support address in %s', async (documentId) => {
  await renderScreen(LegalDocumentScreen, { params: { documentId } });

  expect(screen.getByText(/support@podmoga\.test/)).toBeOnTheScreen();
});
