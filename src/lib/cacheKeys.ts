/** Query key prefixes. Invalidating one also invalidates the keys that extend it. */
export const cacheKeys = {
  services: ['services'],
  settings: ['settings'],
  presets: ['presets'],
  history: ['history'],
  batchList: ['history', 'batches'],
  batch: ['history', 'batch'],
  batchItems: ['history', 'items'],
  scan: ['scan'],
  preview: ['preview'],
  sampleRow: ['sampleRow'],
  sourceDates: ['sourceDates'],
  targetAccess: ['targetAccess'],
} as const;
