import { createBatchFixture } from '../support/batchFixture';
import { createCameraNames } from '../support/cameraNames';
import { GPS_TAG } from '../support/documentProviderDouble';

const NAME = 'IMG_20170113_145833.jpg';
const createFixture = (overrides) =>
  createBatchFixture({ platform: 'android', files: [NAME], ...overrides });

describe('provider calls', () => {
  it('renames with two listings, no read and three calls a file', async () => {
    const { provider, runBatch } = await createFixture({
      files: createCameraNames(200),
    });

    await runBatch();

    expect(provider.callCounts).toEqual({
      list: 2,
      open: 0,
      query: 400,
      write: 200,
    });
  });

  it('reads each EXIF-dated JPEG once', async () => {
    const files = Array.from({ length: 50 }, (_, index) => ({
      name: `DSC_${index}.JPG`,
      exif: '2019:05:02 10:11:12',
    }));
    const { provider, createPreview } = await createFixture({ files });

    await createPreview();

    expect(provider.callCounts.open).toBe(50);
  });

  it('needs one more listing when every rename throws after it succeeded', async () => {
    const fixture = await createFixture({
      files: createCameraNames(200),
      quirks: { throwsAfterRename: true },
    });

    const { batchId } = await fixture.runBatch();

    expect((await fixture.history.getBatch(batchId)).countDone).toBe(200);
    expect(fixture.provider.callCounts.list).toBe(3);
  });
});

describe('without ACCESS_MEDIA_LOCATION', () => {
  const quirks = { hasLocationPermission: false };

  it('keeps the GPS tags in a native move', async () => {
    const { source, target, runBatch } = await createFixture({ quirks });
    source.writeFile(NAME, GPS_TAG);

    await runBatch({ mode: 'move' });

    expect(Object.values(target.readContents())).toEqual([GPS_TAG]);
  });

  it('does not move by copying', async () => {
    const fixture = await createFixture({ quirks, isCrossVolume: true });
    fixture.source.writeFile(NAME, GPS_TAG);

    const { batchId } = await fixture.runBatch({ mode: 'move' });

    expect(await fixture.listErrors(batchId)).toEqual([
      'location_access_required',
    ]);
    expect(fixture.readState()).toEqual({
      source: { [NAME]: GPS_TAG },
      target: {},
    });
  });
});

it('stores the URI that the provider returned', async () => {
  const { history, provider, runBatch } = await createFixture({});

  const [item] = await history.listItems((await runBatch()).batchId, 'done');

  expect((await provider.module.statDocument(item.newUri)).name).toBe(
    '20170113_145833.jpg',
  );
});

it('reports before the run that a provider cannot rename', async () => {
  const { createPreview } = await createFixture({
    quirks: { supportsRename: false },
  });

  expect((await createPreview()).canRenameInDestination).toBe(false);
});

it('rejects a listing that is still loading', async () => {
  const { createPreview } = await createFixture({
    quirks: { isLoading: true },
  });

  await expect(createPreview()).rejects.toMatchObject({
    code: 'directory_loading',
  });
});

it('rejects a directory of more than 200,000 entries', async () => {
  const { source, createPreview } = await createFixture({});
  for (let index = 0; index < 200_000; index += 1)
    source.subdirectoryNames.push(`album ${index}`);

  await expect(createPreview()).rejects.toMatchObject({
    code: 'directory_too_large',
  });
});

it('keeps a file that appears during a run on a provider that replaces', async () => {
  const { source, runBatch } = await createFixture({
    quirks: { replacesTakenName: true },
  });
  const onProgress = jest
    .fn()
    .mockImplementationOnce(() =>
      source.writeFile('20170113_145833.jpg', 'other'),
    );

  await runBatch({}, { onProgress });

  expect(source.readContents()).toEqual({
    [NAME]: `content of ${NAME}`,
    '20170113_145833.jpg': 'other',
  });
});

it('does not rename on a provider that replaces while its listing is incomplete', async () => {
  const { source, provider, runBatch } = await createFixture({
    quirks: { replacesTakenName: true },
  });

  await runBatch({}, { onProgress: () => (provider.quirks.isLoading = true) });

  expect(source.listFileNames()).toEqual([NAME]);
});
