import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { createModerationSteps } from './support.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../../scripts/grantModerator.js', import.meta.url));

const backend = setUpBackend();
const { callFunction, createEmployer, createModerator, readDocument } = backend;
const { readCollection } = createModerationSteps(backend);

const setRole = ({ id: userId }, isModerator, caller) =>
  callFunction('setModeratorRole', { userId, isModerator }, caller);

async function readPermissions({ id }) {
  const { roles } = await readDocument(`users/${id}`);
  return { roles, hasClaim: (await backend.auth.getUser(id)).customClaims?.moderator === true };
}

describe('setModeratorRole', () => {
  it('grants the stored role and the custom claim', async () => {
    const user = await createEmployer();

    await setRole(user, true, await createModerator());

    expect(await readPermissions(user)).toEqual({
      roles: ['employer', 'moderator'],
      hasClaim: true,
    });
    expect(await readCollection('auditLog')).toMatchObject([{ action: 'grant_moderator' }]);
  });

  it('revokes at once, while the old token still has the claim', async () => {
    const formerModerator = await createModerator();

    await setRole(formerModerator, false, await createModerator());

    expect(await readPermissions(formerModerator)).toEqual({
      roles: ['employer'],
      hasClaim: false,
    });
    await expect(setRole(await createEmployer(), true, formerModerator)).rejects.toMatchObject({
      details: { code: 'role_required' },
    });
  });

  it("refuses a change of the caller's own role", async () => {
    const moderator = await createModerator();

    await expect(setRole(moderator, false, moderator)).rejects.toMatchObject({
      details: { code: 'own_case' },
    });
  });

  it('refuses an account that does not exist', async () => {
    await expect(setRole({ id: 'missing' }, true, await createModerator())).rejects.toMatchObject({
      details: { code: 'not_found' },
    });
  });
});

describe('scripts/grantModerator.js', () => {
  // The environment points the script at this file's emulator project.
  const runScript = (contact) =>
    promisify(execFile)(process.execPath, [SCRIPT_PATH, backend.db.projectId, contact], {
      env: process.env,
    });

  it('grants the role to the account of a contact as typed', async () => {
    const user = await createEmployer({ phone: '+79161234567' });

    await runScript('8 (916) 123-45-67');

    expect(await readPermissions(user)).toEqual({
      roles: ['employer', 'moderator'],
      hasClaim: true,
    });
  });

  it('fails with the cause for an unknown contact', async () => {
    await expect(runScript('nobody@example.com')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('sign in once first'),
    });
  });
});
