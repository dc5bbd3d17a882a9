/** fast-check parameters. `PROPERTY_SEED` and `PROPERTY_RUNS` override them. */
export function getPropertyParameters(runCount: number) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 20170113),
    numRuns: Number(process.env.PROPERTY_RUNS ?? runCount),
  };
}
