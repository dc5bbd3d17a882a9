import type { WallClock } from '../wallClock';

/** Resolves to fewer than `length` bytes when no more are available. */
export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array>;

export interface ExifDate {
  wallClock: WallClock;
  /** Fraction of a second in [0, 1). */
  fraction: number;
}
