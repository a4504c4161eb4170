import { execSync } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const SHOTS = '.cache/shots';
const GAP = 16;

/** The README's pictures, each a row of shots from the screens tour. */
const pictures = {
  pc: ['pc-drive-bid'],
  phone: ['phone-home-home', 'phone-documents-search', 'phone-transfers-recipients', 'phone-drive-partner'],
};

execSync('npm run test:e2e -- test/screens.spec.ts', {
  stdio: 'inherit',
  env: { ...process.env, SHOTS, SCREENS: 'home,documents,transfers,drive' },
});

await mkdir('docs/pictures', { recursive: true });
for (const [name, shots] of Object.entries(pictures)) {
  const files = shots.map((shot) => `${SHOTS}/${shot}.png`);
  const row =
    files.length > 1
      ? sharp(files, { join: { across: files.length, shim: GAP, background: '#23232F' } })
      : sharp(files[0]);
  await row.webp({ quality: 90 }).toFile(`docs/pictures/${name}.webp`);
}
