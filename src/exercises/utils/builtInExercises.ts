import { z } from 'zod';
import catalog from '../../assets/exercises/catalog.json';
import { exerciseDefinitionSchema, type Exercise } from '../models/exercise';

const catalogSchema = z.array(
  exerciseDefinitionSchema.extend({ id: z.uuid(), slug: z.string() }).strict(),
);

export function loadBuiltInExercises(): Exercise[] {
  return catalogSchema.parse(catalog).map(entry => ({
    ...entry,
    isBuiltIn: true,
    illustrationSlug: entry.slug,
    photoFileName: null,
    createdAt: 0,
    deletedAt: null,
  }));
}
