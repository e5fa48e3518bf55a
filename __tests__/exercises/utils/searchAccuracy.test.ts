import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import {
  createSearchIndex,
  searchExercises,
} from '../../../src/exercises/utils/exerciseSearch';
import { POPULAR_SLUGS } from '../../../src/exercises/utils/searchPopularity';
import { BUILT_IN_EXERCISES } from '../../support/builders';

const CASES_PATH = path.join(__dirname, '../../fixtures/search-cases.tsv');

const searchIndex = createSearchIndex(BUILT_IN_EXERCISES);

function searchFirstSlug(query: string) {
  return searchExercises(searchIndex, query)[0]?.slug;
}

/** The queries from `createQueries` that rank another exercise first. */
function findMissedQueries(createQueries) {
  return BUILT_IN_EXERCISES.flatMap(exercise =>
    createQueries(exercise).filter(
      query => searchFirstSlug(query) !== exercise.slug,
    ),
  );
}

describe('search accuracy on the catalog', () => {
  it('ranks an expected exercise first for each of the 140 labelled queries', () => {
    const { data: cases } = Papa.parse<Record<string, string>>(
      readFileSync(CASES_PATH, 'utf8'),
      { header: true, delimiter: '\t', skipEmptyLines: true },
    );

    const misses = cases.filter(
      ({ query, expectedSlugs }) =>
        !expectedSlugs.split('|').includes(searchFirstSlug(query)),
    );

    expect(cases).toHaveLength(140);
    expect(misses).toEqual([]);
  });

  it('ranks each exercise first for its name', () => {
    expect(findMissedQueries(({ name }) => [name])).toEqual([]);
  });

  it('ranks each exercise first for each of its aliases', () => {
    expect(findMissedQueries(({ aliases }) => aliases)).toEqual([]);
  });

  it('ranks each exercise first for its name without spaces', () => {
    expect(
      findMissedQueries(({ name }) => [name.replace(/[ -]/g, '')]),
    ).toEqual([]);
  });

  it('ranks each exercise first for its name in reverse word order', () => {
    expect(
      findMissedQueries(({ name }) => [name.split(' ').reverse().join(' ')]),
    ).toEqual([]);
  });

  it('lists each exercise after every keystroke of its name', () => {
    const missedPrefixes = BUILT_IN_EXERCISES.flatMap(exercise =>
      Array.from(exercise.name, (_, index) =>
        exercise.name.slice(0, index + 1),
      ).filter(
        prefix => !searchExercises(searchIndex, prefix).includes(exercise),
      ),
    );

    expect(missedPrefixes).toEqual([]);
  });

  it('has only catalog slugs in POPULAR_SLUGS', () => {
    const slugs = BUILT_IN_EXERCISES.map(({ slug }) => slug);

    expect(POPULAR_SLUGS.filter(slug => !slugs.includes(slug))).toEqual([]);
  });
});
