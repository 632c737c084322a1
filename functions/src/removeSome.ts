import type { DocumentReference } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;
/** A few seconds of work: far inside the function's time limit and a phone's patience. */
const DOCUMENTS_PER_CALL = 2000;

export interface Removal {
  removed: number;
  done: boolean;
}

/** Removes a share of what lies under a document, and the document itself once little is left. */
export async function removeSome(root: DocumentReference): Promise<Removal> {
  let removed = 0;
  for (const collection of await root.listCollections()) {
    const { docs } = await collection
      .select()
      .limit(DOCUMENTS_PER_CALL - removed)
      .get();
    for (let from = 0; from < docs.length; from += BATCH_SIZE) {
      const batch = root.firestore.batch();
      for (const { ref } of docs.slice(from, from + BATCH_SIZE)) batch.delete(ref);
      await batch.commit();
    }
    removed += docs.length;
    if (removed === DOCUMENTS_PER_CALL) return { removed, done: false };
  }
  await root.firestore.recursiveDelete(root);
  return { removed, done: true };
}
