export { deleteAccount } from './deleteAccount.js';
export { eraseDeletedAccount } from './eraseDeletedAccount.js';
export { finishAccountDeletions } from './finishAccountDeletions.js';
