import type { TimeUnit, WallClock } from '../wallClock';

/** A date found in a file name. Indexes refer to the original text. */
export interface NameDate {
  /** In UTC unless `timeBase` is `local`. */
  wallClock: WallClock;
  timeBase: 'local' | 'utc' | 'unix';
  precision: TimeUnit;
  /** Fraction of a second in [0, 1). Its digits follow `endIndex`. */
  fraction: number;
  startIndex: number;
  endIndex: number;
}
