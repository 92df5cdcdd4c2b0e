export { getContactPhone } from './getContactPhone.js';
export { markConversationRead } from './markConversationRead.js';
export { publishMessageChange } from './publishMessageChange.js';
export { sendInvitation } from './sendInvitation.js';
export { setInvitationStatus } from './setInvitationStatus.js';
export { startConversation } from './startConversation.js';
