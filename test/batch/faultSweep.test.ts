import {
  OPERATIONS,
  PLATFORMS,
  SWEEP_FILES,
  sweepFaults,
} from '../support/faults/faultSweep';

const TIMEOUT_MS = 120_000;

describe.each(Object.entries(PLATFORMS))('%s', (_, platform) => {
  it.each(Object.entries(OPERATIONS))(
    '%s keeps every invariant whichever call fails',
    async (_title, operation) => {
      const faultCount = await sweepFaults({
        ...SWEEP_FILES,
        ...platform,
        ...operation,
      });

      expect(faultCount).toBeGreaterThan(30);
    },
    TIMEOUT_MS,
  );
});
