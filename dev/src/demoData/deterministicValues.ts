import { createHash } from 'node:crypto';

// Each value is a hash of its name instead of the next value of a sequence, so a generated row
// does not depend on which other rows are generated.

function hashName(name: string): Buffer {
  return createHash('sha256').update(name).digest();
}

/** Returns a version 4 UUID. */
export function deriveId(name: string): string {
  return hashName(name)
    .toString('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

export function selectElement<Element>(
  name: string,
  elements: readonly [Element, ...Element[]],
): Element {
  return elements[hashName(name).readUInt32BE() % elements.length] as Element;
}

/** True for `percentage` percent of names. */
export function isSampled(name: string, percentage: number): boolean {
  return hashName(name).readUInt32BE() % 100 < percentage;
}
