async function readCollection(collection) {
  // Unlike a query, listDocuments also finds a missing document that has subcollections.
  const references = await collection.listDocuments();
  const entryLists = await Promise.all(
    references.map(async (reference) => {
      const [snapshot, descendants] = await Promise.all([reference.get(), readEntries(reference)]);
      return snapshot.exists ? [[reference.path, snapshot.data()], ...descendants] : descendants;
    }),
  );
  return entryLists.flat();
}

async function readEntries(parent) {
  const collections = (await parent.listCollections()).filter(({ path }) => path !== 'cities');
  return (await Promise.all(collections.map(readCollection))).flat();
}

/**
 * Reads every document of the database at any depth, except for the bundled `cities`.
 * @param {FirebaseFirestore.Firestore} db
 * @returns {Promise<Record<string, object>>} Fields by document path.
 */
export async function readAllDocuments(db) {
  return Object.fromEntries(await readEntries(db));
}
