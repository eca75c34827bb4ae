import { useRef, useState } from 'react';

import { explain } from '@/libs/errors/problem';
import type { OnProgress } from '@/providers/transfers';

export type Progress = Parameters<OnProgress>[0];

/** Drawing the bar for every photo would take longer than copying the photos. */
const REDRAW_EVERY_MS = 250;

interface Task {
  /** Null unless it is running. */
  progress: Progress | null;
  /** Why the last run failed, if it did. */
  failure: string | null;
  /** @param otherwise What to say of a failure that has no message of its own. */
  run: (work: (onProgress: OnProgress) => Promise<unknown>, otherwise: string) => void;
}

/** Long work that a sheet starts. A double tap starts it once. */
export function useTask(): Task {
  const running = useRef(false);
  const [progress, setProgress] = useState<Progress | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const run: Task['run'] = (work, otherwise) => {
    if (running.current) return;
    running.current = true;
    setFailure(null);
    setProgress({ done: 0, of: 0 });
    let drawnAt = 0;
    const report: OnProgress = (latest) => {
      if (latest.done < latest.of && Date.now() - drawnAt < REDRAW_EVERY_MS) return;
      drawnAt = Date.now();
      setProgress(latest);
    };
    void work(report)
      .catch((error: unknown) => setFailure(explain(error, otherwise)))
      .finally(() => {
        running.current = false;
        setProgress(null);
      });
  };
  return { progress, failure, run };
}
