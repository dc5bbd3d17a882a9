import assert from 'node:assert/strict';

const listContents = (state) => [
  ...Object.values(state.source),
  ...Object.values(state.target),
];

export function assertNoContentLost(fixture, initialState) {
  const contents = new Set(listContents(fixture.readState()));
  assert.deepEqual(
    listContents(initialState).filter((content) => !contents.has(content)),
    [],
  );
}

/**
 * Asserts that the directories hold exactly `initialState` with the `done` items
 * applied, so no other file changed and no temporary file remains.
 */
export async function assertHistoryMatchesStorage(fixture, initialState) {
  const expectedState = {
    source: { ...initialState.source },
    target: { ...initialState.target },
  };

  for (const batch of (await fixture.history.listBatches()).reverse()) {
    assert.equal(batch.pendingOperation, null);
    assert.notEqual(batch.status, 'running');
    const doneItems = await fixture.history.listItems(batch.id, 'done');
    assert.equal(batch.countDone, doneItems.length);

    const destination =
      batch.mode === 'overwrite' ? expectedState.source : expectedState.target;
    for (const { originalName, newName } of doneItems) {
      assert.equal(destination[newName], undefined, `${newName} was replaced`);
      destination[newName] = expectedState.source[originalName];
      if (batch.mode !== 'copy') delete expectedState.source[originalName];
    }
  }
  assert.deepEqual(fixture.readState(), expectedState);
}

/** Undoes every batch, newest first. Copies remain, since they cannot be undone. */
export async function assertUndoRestores(fixture, initialState) {
  const batches = await fixture.history.listBatches();
  const { engine } = fixture.launchApp();
  for (const batch of batches) await engine.undoBatch(batch.id);

  const { source, target } = fixture.readState();
  assert.deepEqual(source, initialState.source);
  if (batches.every((batch) => batch.mode !== 'copy'))
    assert.deepEqual(target, initialState.target);
}
