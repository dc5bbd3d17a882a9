import { getNameKey, splitFileName } from '@/files/fileName';
import type { PlanRow } from '@/rename/types';
import { MAX_CONFLICT_DIGITS } from './nameRules';

function getCaptureTime({ dateUsed, sourceDate }: PlanRow): number {
  return (dateUsed ?? 0) + (sourceDate?.fraction ?? 0);
}

const NUMBERED_NAME = new RegExp(`_(\\d{1,${MAX_CONFLICT_DIGITS}})(\\.[^.]+)$`);

/**
 * Maps each name key to the conflict numbers that `takenKeys` use with it. Padding
 * is ignored, so that a file added to `_01`…`_11` gets `_12`.
 */
function indexTakenNumbers(
  takenKeys: readonly string[],
): Map<string, Set<number>> {
  const numbersByKey = new Map<string, Set<number>>();
  for (const takenKey of takenKeys) {
    const match = NUMBERED_NAME.exec(takenKey);
    if (!match) continue;
    const nameKey = takenKey.slice(0, match.index) + match[2];
    const numbers = numbersByKey.get(nameKey) ?? new Set();
    numbersByKey.set(nameKey, numbers.add(Number(match[1])));
  }
  return numbersByKey;
}

/** Gives `rows` the lowest free numbers, padded to one width. */
function assignNumbers(
  rows: PlanRow[],
  takenNumbers: Set<number> | undefined,
): void {
  let lastNumber = 0;
  const numbers = rows.map(() => {
    do lastNumber += 1;
    while (takenNumbers?.has(lastNumber));
    return lastNumber;
  });

  const digitCount = String(lastNumber).length;
  rows.forEach((row, index) => {
    const { baseName, extension } = splitFileName(row.newName ?? '');
    row.newName = `${baseName}_${String(numbers[index]).padStart(digitCount, '0')}.${extension}`;
  });
}

function groupByNewName(rows: readonly PlanRow[]): Map<string, PlanRow[]> {
  const groups = new Map<string, PlanRow[]>();
  for (const row of rows) {
    if (row.status !== 'ready' || !row.newName) continue;
    const nameKey = getNameKey(row.newName);
    const group = groups.get(nameKey);
    if (group) group.push(row);
    else groups.set(nameKey, [row]);
  }
  return groups;
}

/**
 * Makes the new names of the `ready` rows unique, in place. A name in
 * `destinationNames` is never assigned, so no rename depends on another; the
 * exception is a file that changes only the letter case of its own name.
 */
export function resolveConflicts(
  rows: readonly PlanRow[],
  destinationNames: readonly string[],
  isInPlace: boolean,
): void {
  const entryCounts = new Map<string, number>();
  for (const name of destinationNames) {
    const nameKey = getNameKey(name);
    entryCounts.set(nameKey, (entryCounts.get(nameKey) ?? 0) + 1);
  }
  const groups = groupByNewName(rows);
  let takenNumbers: Map<string, Set<number>> | undefined;

  groups.forEach((group, nameKey) => {
    const entryCount = entryCounts.get(nameKey) ?? 0;
    if (group.length === 1 && entryCount === 0) return;

    // The sort is stable, so equal times keep the order of `rows`.
    group.sort((left, right) => getCaptureTime(left) - getCaptureTime(right));
    let unnumberedRow = entryCount === 0 ? group[0] : undefined;
    if (isInPlace && entryCount === 1) {
      unnumberedRow = group.find(
        (row) => getNameKey(row.file.name) === nameKey,
      );
    }

    const numberedRows = group.filter((row) => row !== unnumberedRow);
    if (numberedRows.length === 0) return;
    takenNumbers ??= indexTakenNumbers([
      ...entryCounts.keys(),
      ...groups.keys(),
    ]);
    assignNumbers(numberedRows, takenNumbers.get(nameKey));
    for (const row of group) row.status = 'conflict';
  });
}
