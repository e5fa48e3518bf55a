import {
  CATALOG_SLUGS,
  getPosedExercise,
} from '../../../scripts/illustrations/poses/library';

describe('getPosedExercise', () => {
  it('finds exactly one valid pose entry for each catalog exercise', () => {
    expect(() => CATALOG_SLUGS.map(getPosedExercise)).not.toThrow();
  });

  it('rejects a slug that is not in the catalog', () => {
    expect(() => getPosedExercise('plnak')).toThrow(
      'slug "plnak" is not in catalog.json',
    );
  });
});
