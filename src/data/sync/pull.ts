import { PARENTS_FIRST } from '../store/kinds';
import { SHELF } from '../store/layout';
import { absorb } from './absorb';
import { checkRoom, inSlices, type CloudJob } from './job';
import { CLOUD_FORMAT } from '@/ports/cloud';

const PAGE = 100;

/**
 * Parents are pulled first and pushed last. So after a whole pull, whatever another phone did to a
 * parent, this phone has also seen what it did to the children.
 */
export async function pull(job: CloudJob): Promise<void> {
  const { store, cloud, pace } = job;
  for (const kind of PARENTS_FIRST) {
    // A version of the app with a newer format starts again, and reads what this one could not.
    const cursorKey = `cursor/${CLOUD_FORMAT}/${kind}`;
    for (let more = true; more;) {
      await pace();
      checkRoom(store);
      const page = await cloud.changes(kind, store.disk.text(SHELF.sync, cursorKey) ?? null, PAGE);
      await inSlices(job, page.documents, (slice) => absorb(store, kind, slice));
      if (page.cursor) store.disk.write(SHELF.sync, cursorKey, page.cursor);
      more = page.documents.length === PAGE;
    }
  }
}
