import { useEffect } from 'react';
import type { LibraryIndex } from '../utils/libraryIndex';

const BATCH_SIZE = 40;
const BATCH_INTERVAL_MS = 16;

/** Builds the search index ahead of the first keystroke, one batch per frame. */
export function useSearchIndexing({ extendSearchIndex }: LibraryIndex): void {
  useEffect(() => {
    const intervalId = setInterval(() => {
      const remainingCount = extendSearchIndex(BATCH_SIZE);
      if (remainingCount === 0) {
        clearInterval(intervalId);
      }
    }, BATCH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [extendSearchIndex]);
}
