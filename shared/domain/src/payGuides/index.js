export * from './payGuides.js';
