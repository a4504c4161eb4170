import { readDrafts } from './draft-store';

/** The drafts and queued sends that signing out would destroy, in all of the user's companies. */
export const countUnsentWork = async () => (await readDrafts()).length;
