import { configureGlobal } from 'fast-check';

configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 20261102),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 200),
});
