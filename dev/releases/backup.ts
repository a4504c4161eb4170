import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

interface Place {
  DATABASE_URL: string;
  STORAGE_DIR: string;
}

/** As the operations page says: the database first, then the files. */
export async function backUp({ DATABASE_URL, STORAGE_DIR }: Place, folder: string) {
  await run('pg_dump', ['--format=custom', `--file=${path.join(folder, 'pabal.dump')}`, DATABASE_URL]);
  await run('tar', ['-czf', path.join(folder, 'files.tar.gz'), '-C', STORAGE_DIR, '.']);
}

export async function restore(folder: string, { DATABASE_URL, STORAGE_DIR }: Place) {
  await run('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${DATABASE_URL}`,
    path.join(folder, 'pabal.dump'),
  ]);
  await run('tar', ['-xzf', path.join(folder, 'files.tar.gz'), '-C', STORAGE_DIR]);
}
