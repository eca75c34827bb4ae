import { formatCount } from '@/libs/text/words';

import type { BatchLog } from './batch-log';
import { LIMITS } from './common';

/** Why a batch can't take another reading or photo, or null if it can. */
export function roomProblem(log: BatchLog, kind: 'readings' | 'photos'): string | null {
  if (log[kind].length < LIMITS[kind]) return null;
  return `A batch holds at most ${formatCount(LIMITS[kind])} ${kind}. Delete one to add another.`;
}
