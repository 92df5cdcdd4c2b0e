export * from './ratingSummary.js';
export * from './reviews.js';
