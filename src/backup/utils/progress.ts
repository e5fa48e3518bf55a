import { splitIntoChunks } from '../../utils/collections';

const CHUNK_SIZE = 50;

/** `fraction` is from 0 to 1. The UI draws while the caller awaits the result. */
export type ProgressReporter = (fraction: number) => Promise<void>;

/** The reporter of a step that spans `start` to `end` of its operation. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return fraction => reportProgress(start + fraction * (end - start));
}

export async function processEach<Item>(
  items: readonly Item[],
  reportProgress: ProgressReporter,
  processItem: (item: Item, index: number) => unknown,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    await processItem(item, index);
    await reportProgress((index + 1) / items.length);
  }
}

export function processInChunks<Item>(
  items: readonly Item[],
  reportProgress: ProgressReporter,
  processChunk: (chunk: Item[], chunkIndex: number) => unknown,
): Promise<void> {
  const chunks = splitIntoChunks(items, CHUNK_SIZE);
  return processEach(chunks, reportProgress, processChunk);
}
