import { normalizeContact } from '@podmoga/domain';
import { findContactOwner } from '@podmoga/functions/features/auth/contacts.js';
import { storeModeratorRole } from '@podmoga/functions/features/moderation/storeModeratorRole.js';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { runScript, ScriptError } from './lib/runScript.js';

const USAGE = 'Usage: node scripts/grantModerator.js <project id> <phone or e-mail>';

await runScript(async () => {
  const [projectId, ...contactParts] = process.argv.slice(2);
  const contact = normalizeContact(contactParts.join(' '));
  if (!contact) throw new ScriptError(USAGE);

  const app = initializeApp({ projectId });
  const context = { db: getFirestore(app), auth: getAuth(app), clock: Date };
  const user = await context.db.runTransaction((transaction) =>
    findContactOwner(context, transaction, contact),
  );
  if (!user) {
    throw new ScriptError(`No account in ${projectId} has ${contact.value}; sign in once first`);
  }
  await storeModeratorRole(context, { userId: user.id, isModerator: true, moderatorId: null });
  console.log(`${contact.value} (user ${user.id}) is a moderator of ${projectId}`);
});
