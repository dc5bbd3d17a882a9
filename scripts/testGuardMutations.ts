/**
 * Shows that the fault sweep detects a missing guard: it bundles the sweep once per
 * mutation, with that guard removed, and expects an invariant to be violated.
 */
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { build, type Plugin } from 'esbuild';

const MUTATIONS = [
  {
    title: 'partial copies are deleted',
    fileName: 'reconcile.ts',
    guard: 'await fileStore.deleteFile(partialCopy)',
    replacement: '',
  },
  {
    title: 'a copy has a partial name until it is complete',
    fileName: 'transferFile.ts',
    guard: 'getPartialName(job, transfer)',
    replacement: 'transfer.toName',
  },
  {
    title: 'storage is inspected after a failed write',
    fileName: 'executeJob.ts',
    guard: 'hasStartedWriting = true',
    replacement: '',
  },
  {
    title: 'an undo is recorded before it starts',
    fileName: 'undoBatch.ts',
    guard: "pendingOperation: 'undo'",
    replacement: 'pendingOperation: null',
  },
];

const SWEEP_SOURCE = `
  import { OPERATIONS, SWEEP_FILES, sweepFaults } from './test/support/faults/faultSweep';
  for (const operation of Object.values(OPERATIONS)) {
    await sweepFaults({ ...SWEEP_FILES, ...operation });
  }`;

function createMutationPlugin({
  fileName,
  guard,
  replacement,
}: (typeof MUTATIONS)[number]): Plugin {
  return {
    name: 'remove-guard',
    setup(bundler) {
      bundler.onLoad({ filter: new RegExp(`${fileName}$`) }, ({ path }) => {
        const source = readFileSync(path, 'utf8');
        if (!source.includes(guard))
          throw new Error(`${path} does not contain "${guard}"`);
        return { contents: source.replace(guard, replacement), loader: 'ts' };
      });
    },
  };
}

async function testMutations() {
  for (const mutation of MUTATIONS) {
    const { outputFiles } = await build({
      stdin: { contents: SWEEP_SOURCE, resolveDir: process.cwd() },
      plugins: [createMutationPlugin(mutation)],
      external: ['sql.js', 'fflate'],
      bundle: true,
      format: 'esm',
      platform: 'node',
      write: false,
    });
    const { stderr } = spawnSync(process.execPath, ['--input-type=module'], {
      input: outputFiles[0].text,
    });

    const isDetected = stderr.includes('ERR_ASSERTION');
    console.log(
      `${isDetected ? 'detected' : 'NOT DETECTED'}: ${mutation.title}`,
    );
    if (!isDetected) process.exitCode = 1;
  }
}

testMutations();
