/** Sweeps faults over random directories. Usage: [fault count] [seed]. */
import * as fc from 'fast-check';
import {
  OPERATIONS,
  PLATFORMS,
  sweepFaults,
} from '../test/support/faults/faultSweep';
import { randomDirectories } from '../test/support/faults/randomDirectories';

async function runCampaign(minFaultCount: number, firstSeed: number) {
  let faultCount = 0;
  for (let seed = firstSeed; faultCount < minFaultCount; seed += 1) {
    const [directories] = fc.sample(randomDirectories, {
      seed,
      numRuns: 1,
      unbiased: true,
    });
    for (const platform of Object.values(PLATFORMS)) {
      for (const operation of Object.values(OPERATIONS)) {
        faultCount += await sweepFaults({
          ...directories,
          ...platform,
          ...operation,
        });
      }
    }
    console.log(`seed ${seed}: ${faultCount} faults, no invariant violated`);
  }
}

runCampaign(Number(process.argv[2] ?? 100_000), Number(process.argv[3] ?? 1));
