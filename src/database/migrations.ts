/**
 * `MIGRATIONS[n]` upgrades schema version n to n + 1. Released entries never
 * change; a schema change appends one.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE presets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE,
    sourceOrder TEXT NOT NULL,
    sourcesEnabled TEXT NOT NULL,
    format TEXT NOT NULL,
    customPattern TEXT,
    yearDigits INTEGER NOT NULL,
    prefix TEXT NOT NULL,
    suffix TEXT NOT NULL,
    keepOriginalName INTEGER NOT NULL,
    offsetSeconds INTEGER NOT NULL,
    mode TEXT NOT NULL,
    targetFolderUri TEXT,
    targetFolderName TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE batches (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    startedAt INTEGER NOT NULL,
    finishedAt INTEGER,
    sourceFolderUri TEXT NOT NULL,
    sourceFolderName TEXT NOT NULL,
    targetFolderUri TEXT,
    targetFolderName TEXT,
    mode TEXT NOT NULL,
    optionsJson TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'running',
    countDone INTEGER NOT NULL DEFAULT 0,
    countSkipped INTEGER NOT NULL,
    countFailed INTEGER NOT NULL,
    countUndone INTEGER NOT NULL DEFAULT 0,
    undoable INTEGER GENERATED ALWAYS AS (mode <> 'copy' AND countDone > 0),
    stopError TEXT,
    pendingOperation TEXT DEFAULT 'run',
    needsReview INTEGER NOT NULL DEFAULT 1
  );

  CREATE TABLE batchItems (
    batchId TEXT NOT NULL,
    itemIndex INTEGER NOT NULL,
    id TEXT NOT NULL,
    originalUri TEXT NOT NULL,
    originalName TEXT NOT NULL,
    newUri TEXT,
    newName TEXT,
    dateUsed INTEGER,
    dateSource TEXT NOT NULL,
    status TEXT NOT NULL,
    error TEXT,
    size INTEGER NOT NULL,
    modifiedAt INTEGER NOT NULL,
    hasNameCollision INTEGER NOT NULL,
    PRIMARY KEY (batchId, itemIndex)
  ) WITHOUT ROWID;

  CREATE TRIGGER updateBatchCounts AFTER UPDATE OF status ON batchItems BEGIN
    UPDATE batches SET
      countDone = countDone + (NEW.status = 'done') - (OLD.status = 'done'),
      countFailed = countFailed + (NEW.status = 'failed') - (OLD.status = 'failed'),
      countUndone = countUndone + (NEW.status = 'undone') - (OLD.status = 'undone'),
      countSkipped = countSkipped
        + (OLD.status IN ('done', 'failed', 'undone'))
        - (NEW.status IN ('done', 'failed', 'undone'))
    WHERE id = NEW.batchId;
  END;
  `,
];
