import { OpenElsewhereError } from '@/libs/errors/problem';

/** Long enough for the page before a reload to let go. */
const PATIENCE_MS = 1000;

let claimed = false;

/** A browser lets one tab open the database. This holds a lock for the life of the tab. */
export async function claimDatabase(): Promise<void> {
  claimed ||= await new Promise<boolean>((resolve) => {
    const hold = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request('gylebook.database', { signal: AbortSignal.timeout(PATIENCE_MS) }, hold)
      .catch(() => resolve(false));
  });
  if (!claimed) throw new OpenElsewhereError();
}
