import { createHash } from 'node:crypto';

/** A name-based UUID (version 8), so that built-in content has the same id in every club. */
export function builtInId(kind: 'exercise' | 'session' | 'program', key: string): string {
  return createHash('sha256')
    .update(`spotset:${kind}:${key}`)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}
