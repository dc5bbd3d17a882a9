import { getNameKey, splitFileName } from '@/files/fileName';
import { compareText, getNaturalSortKey } from '@/lib/compare';
import type { PlanRow } from '@/rename/types';
import { MAX_CONFLICT_DIGITS } from './nameRules';

function sortByCaptureOrder(rows: PlanRow[]): PlanRow[] {
  return rows
    .map((row) => ({
      row,
      time: (row.dateUsed ?? 0) + (row.sourceDate?.fraction ?? 0),
      nameKey: getNaturalSortKey(splitFileName(row.file.name).baseName),
    }))
    .sort(
      (left, right) =>
        left.time - right.time || compareText(left.nameKey, right.nameKey),
    )
    .map(({ row }) => row);
}

function appendNumber(
  name: string,
  number: number,
  digitCount: number,
): string {
  const { baseName, extension } = splitFileName(name);
  return `${baseName}_${String(number).padStart(digitCount, '0')}.${extension}`;
}

/** Padding is ignored, so that a file added to `_01`…`_11` gets `_12`. */
function isNumberTaken(
  nameKey: string,
  number: number,
  takenKeys: Set<string>,
): boolean {
  let digitCount = String(number).length;
  do {
    if (takenKeys.has(appendNumber(nameKey, number, digitCount))) return true;
    digitCount += 1;
  } while (digitCount <= MAX_CONFLICT_DIGITS);
  return false;
}

/** Gives `rows` the lowest free numbers, padded to one width. */
function assignNumbers(
  rows: PlanRow[],
  nameKey: string,
  takenKeys: Set<string>,
): void {
  let lastNumber = 0;
  const assignments = rows.map((row) => {
    do lastNumber += 1;
    while (isNumberTaken(nameKey, lastNumber, takenKeys));
    return { row, number: lastNumber };
  });

  const digitCount = String(lastNumber).length;
  for (const { row, number } of assignments) {
    row.newName &&= appendNumber(row.newName, number, digitCount);
    takenKeys.add(appendNumber(nameKey, number, digitCount));
  }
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
  const takenKeys = new Set([...entryCounts.keys(), ...groups.keys()]);

  groups.forEach((group, nameKey) => {
    const entryCount = entryCounts.get(nameKey) ?? 0;
    if (group.length === 1 && entryCount === 0) return;

    const sortedRows = sortByCaptureOrder(group);
    let unnumberedRow = entryCount === 0 ? sortedRows[0] : undefined;
    if (isInPlace && entryCount === 1) {
      unnumberedRow = group.find(
        (row) => getNameKey(row.file.name) === nameKey,
      );
    }

    const numberedRows = sortedRows.filter((row) => row !== unnumberedRow);
    if (numberedRows.length === 0) return;
    assignNumbers(numberedRows, nameKey, takenKeys);
    for (const row of group) row.status = 'conflict';
  });
}
