import type { FileEntry, FileStore } from '@/files/types';

type FileIdentity = Pick<FileEntry, 'size' | 'modifiedAt'>;

const FAT_RESOLUTION_MS = 2000;
const ZONE_STEP_MS = 30 * 60_000;
const MAX_ZONE_SHIFT_MS = 14 * 3_600_000;
const COMPARE_CHUNK_BYTES = 256 * 1024;

/**
 * FAT stores local time in steps of two seconds. After a remount, a card can
 * report a time that is rounded, and shifted by a change of the device's zone.
 */
function isFatEquivalent(actualTime: number, expectedTime: number): boolean {
  const difference = actualTime - expectedTime;
  const zoneShift = Math.round(difference / ZONE_STEP_MS) * ZONE_STEP_MS;
  return (
    actualTime % FAT_RESOLUTION_MS === 0 &&
    Math.abs(zoneShift) <= MAX_ZONE_SHIFT_MS &&
    Math.abs(difference - zoneShift) < FAT_RESOLUTION_MS
  );
}

export function isSameFile(
  actual: FileIdentity,
  expected: FileIdentity,
): boolean {
  return (
    actual.size === expected.size &&
    (actual.modifiedAt === expected.modifiedAt ||
      isFatEquivalent(actual.modifiedAt, expected.modifiedAt))
  );
}

export async function hasSameContent(
  fileStore: FileStore,
  left: FileEntry,
  right: FileEntry,
): Promise<boolean> {
  // A size of 0 can mean that the size is unknown.
  if (left.size === 0 || left.size !== right.size) return false;
  for (let offset = 0; offset < left.size; offset += COMPARE_CHUNK_BYTES) {
    const leftBytes = await fileStore.readRange(
      left,
      offset,
      COMPARE_CHUNK_BYTES,
    );
    const rightBytes = await fileStore.readRange(
      right,
      offset,
      COMPARE_CHUNK_BYTES,
    );
    if (leftBytes.length !== rightBytes.length) return false;
    if (leftBytes.some((byte, index) => byte !== rightBytes[index]))
      return false;
  }
  return true;
}
