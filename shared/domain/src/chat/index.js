export * from './conversations.js';
export * from './invitations.js';
