export * from './criteria.js';
export * from './engine/findSearchSuggestion.js';
export * from './engine/readSearchPage.js';
export * from './filters.js';
export * from './listingTypes.js';
export * from './matching.js';
export * from './ordering.js';
export * from './origin.js';
