export * from './detectScamSignals.js';
