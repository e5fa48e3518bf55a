import { sumBy } from '../../utils/collections';
import { processInChunks, type ProgressReporter } from './progress';

interface ChunkedText<Item> {
  header: string;
  items: readonly Item[];
  formatChunk: (chunk: Item[], chunkIndex: number) => string;
  footer?: string;
}

/** Encodes a long text as UTF-8 without holding it in one string. */
export async function encodeText<Item>(
  { header, items, formatChunk, footer = '' }: ChunkedText<Item>,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const parts = [encoder.encode(header)];
  await processInChunks(items, reportProgress, (chunk, chunkIndex) =>
    parts.push(encoder.encode(formatChunk(chunk, chunkIndex))),
  );
  parts.push(encoder.encode(footer));

  const bytes = new Uint8Array(sumBy(parts, part => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
