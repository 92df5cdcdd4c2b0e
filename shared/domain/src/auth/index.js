export * from './contacts.js';
export * from './signIn.js';
