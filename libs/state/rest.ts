/** Long enough for a frame to be painted and a touch to get in. */
const REST_MS = 50;
const SLICE = 50;

/** A pause between pieces of background work. */
export function rest(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, REST_MS));
}

/** Works through a list in the background, a few items at a time. */
export async function inSlices<Item>(
  items: readonly Item[],
  work: (slice: Item[]) => void,
): Promise<void> {
  for (let from = 0; from < items.length; from += SLICE) {
    await rest();
    work(items.slice(from, from + SLICE));
  }
}
