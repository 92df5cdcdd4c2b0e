import { COLLECTION } from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';

/** Leaves a push token with the account that registered it last. */
export const releaseDeviceToken = defineTrigger({
  document: `${COLLECTION.DEVICE_TOKENS}/{tokenId}`,
  async handler({ db }, { after }) {
    if (!after) return;
    const query = db.collection(COLLECTION.DEVICE_TOKENS).where('token', '==', after.token);
    await db.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(query);
      docs.sort((first, second) => second.get('updatedAt') - first.get('updatedAt'));
      docs.slice(1).forEach(({ ref }) => transaction.delete(ref));
    });
  },
});
