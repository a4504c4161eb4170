import { rebuildIndex } from '../documents/search/indexing';
import { openApp } from '../open-app';

const app = await openApp();
const { documentCount, fileCount, failedCount } = await rebuildIndex(app.ctx);
await app.close();

console.log(
  `${documentCount} documents indexed from ${fileCount} files, of which ${failedCount} could not be read`,
);
