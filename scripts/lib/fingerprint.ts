import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/** A digest of these files and folders, tests aside, that changes whenever something built from them should. */
export function fingerprint(paths: string[]): string {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesUnder).filter((name) => !name.includes('.test.'))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Whether `file` exists and was stamped with this fingerprint. */
export const isStampedWith = (file: string, digest: string): boolean =>
  existsSync(file) && readFileSync(file, 'utf8').includes(digest);
