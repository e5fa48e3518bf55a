import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  useDatabaseWrite,
  type BoundWrite,
} from '../../hooks/useDatabaseWrite';
import type { Workout } from '../models/workout';
import { deleteDraft, listDrafts } from '../repositories/draftRepository';

export function useStoredDrafts(): Workout[] | undefined {
  return useDatabaseQuery({
    key: ['workoutDrafts'],
    entities: ['workoutDrafts'],
    read: listDrafts,
  });
}

export function useDeleteDraft(): BoundWrite<typeof deleteDraft> {
  return useDatabaseWrite(['workoutDrafts'], deleteDraft);
}
