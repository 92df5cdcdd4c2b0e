export { findGeohashPrefixes } from './cells.js';
export * from './points.js';
