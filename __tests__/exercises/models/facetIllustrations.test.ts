import { ILLUSTRATION_SLUG_BY_OPTION } from '../../../src/exercises/models/facetIllustrations';
import { getBuiltIn } from '../../support/builders';

test('each filter option is pictured by an exercise that has it', () => {
  for (const [option, slug] of Object.entries(ILLUSTRATION_SLUG_BY_OPTION)) {
    const { bodyParts, equipment, type, discipline } = getBuiltIn(slug);

    expect([...bodyParts, ...equipment, type, discipline]).toContain(option);
  }
});
