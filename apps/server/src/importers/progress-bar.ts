import { Presets, SingleBar } from 'cli-progress';

import type { ImportOptions } from './import-run';

/** Draws a bar on standard error while `operation` runs, if that is a terminal. */
export async function runWithProgressBar<Result>(
  operation: (reportProgress: ImportOptions['reportProgress']) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    { format: '{bar} {percentage}% {step}', clearOnComplete: true, linewrap: true },
    Presets.shades_classic,
  );
  bar.start(1, 0, { step: 'Reading' });
  try {
    return await operation((fraction, step) => bar.update(fraction, { step }));
  } finally {
    bar.stop();
  }
}
