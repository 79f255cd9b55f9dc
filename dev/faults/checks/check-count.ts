import type { CheckResult } from '../../bench/harness/bench-context';

export function checkCount(name: string, count: number, expectedCount: number): CheckResult {
  return { name, isPassed: count > 0 && count === expectedCount, detail: `${count} of ${expectedCount}` };
}
