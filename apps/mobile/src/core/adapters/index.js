export { AdaptersProvider, useAdapters } from './AdaptersProvider.js';
