import { QueryObserver } from '@tanstack/react-query';
import {
  createQueryClient,
  invalidateEntities,
} from '../../src/database/queryCache';

const queryKey = ['workoutCount'];

function mountWorkoutQuery(queryFn) {
  const queryClient = createQueryClient();
  const observer = new QueryObserver(queryClient, {
    queryKey,
    queryFn,
    meta: { entities: ['workouts'] },
    gcTime: Infinity,
  });
  observer.subscribe(() => {});
  return queryClient;
}

test('a write during the first load of a query restarts that load', async () => {
  const queryClient = mountWorkoutQuery(
    jest.fn().mockResolvedValueOnce(1).mockResolvedValueOnce(2),
  );

  await invalidateEntities(queryClient, ['workouts']);

  expect(queryClient.getQueryData(queryKey)).toBe(2);
});

test('a write to another entity does not restart the load', async () => {
  const queryFn = jest.fn().mockResolvedValue(1);
  const queryClient = mountWorkoutQuery(queryFn);

  await invalidateEntities(queryClient, ['sessions']);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
