import type {
  Equipment,
  GeneratorStyle,
} from '../../src/exercises/models/categories';
import { getBuiltIn } from '../support/builders';
import { findSlugs } from './findSlugs';

describe('generator styles', () => {
  describe.each<Equipment>(['dumbbell', 'kettlebell', 'bodyweight'])(
    'with %s only, below the advanced level',
    availableEquipment => {
      it.each<GeneratorStyle>([
        'hiit',
        'tabata',
        'weightTraining',
        'circuitTraining',
        'crossFit',
      ])('has at least 8 exercises for %s', style => {
        const slugs = findSlugs(
          ({ equipment, difficultyLevel, generatorStyles }) =>
            equipment.every(item => item === availableEquipment) &&
            difficultyLevel !== 'advanced' &&
            generatorStyles.includes(style),
        );

        expect(slugs.length).toBeGreaterThanOrEqual(8);
      });
    },
  );

  it.each(['swimming', 'hiking', 'cycling', 'ankle-pumps'])(
    'assigns no style to %s',
    slug => {
      expect(getBuiltIn(slug).generatorStyles).toEqual([]);
    },
  );

  it.each<Equipment>(['barbell', 'machine', 'cable'])(
    'keeps %s exercises out of Tabata',
    item => {
      expect(
        findSlugs(
          ({ equipment, generatorStyles }) =>
            equipment.includes(item) && generatorStyles.includes('tabata'),
        ),
      ).toEqual([]);
    },
  );

  it('keeps physio drills out of CrossFit', () => {
    expect(
      findSlugs(
        ({ discipline, generatorStyles }) =>
          discipline === 'physio' && generatorStyles.includes('crossFit'),
      ),
    ).toEqual([]);
  });

  it('keeps Olympic lifts out of Weight Training', () => {
    expect(
      findSlugs(
        ({ movementPattern, generatorStyles }) =>
          movementPattern === 'olympicLift' &&
          generatorStyles.includes('weightTraining'),
      ),
    ).toEqual([]);
  });

  it('assigns each stretch to Stretch & Yoga alone', () => {
    expect(
      findSlugs(
        ({ type, generatorStyles }) =>
          type === 'stretch' && generatorStyles.join() !== 'stretchYoga',
      ),
    ).toEqual([]);
  });
});
