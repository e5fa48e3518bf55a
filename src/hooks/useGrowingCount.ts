import { useEffect, useState } from 'react';

/**
 * Counts up by `batchSize` per frame until it covers `total`. A list that cannot
 * be virtualized uses it to mount its rows without blocking the screen.
 */
export function useGrowingCount(total: number, batchSize: number): number {
  const [count, setCount] = useState(batchSize);

  useEffect(() => {
    if (count >= total) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() => setCount(count + batchSize));
    return () => cancelAnimationFrame(frameId);
  }, [batchSize, count, total]);

  return count;
}
