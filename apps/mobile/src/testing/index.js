export { createTestAdapters } from './createTestAdapters.js';
export { createTestUser, renderScreen } from './renderScreen.js';
