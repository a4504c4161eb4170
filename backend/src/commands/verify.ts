import { verifyStorage } from '../files/verify';
import { openApp } from '../open-app';

const app = await openApp();
const { checked, faults } = await verifyStorage(app.ctx);
await app.close();

for (const { fault, key, name, version } of faults)
  console.log(`${fault}\t${key}\t${name} (version ${version})`);
console.log(`${checked} stored files checked, ${faults.length} missing or changed`);
process.exitCode = faults.length > 0 ? 1 : 0;
