import { POPULAR_SLUGS } from './searchPopularity';
import type { WordMatch } from './searchTermLookup';
import type { SearchEntry, Term } from './searchVocabulary';
import type { WordRole } from './searchWordRoles';

/** A lower cost ranks higher. One unit is about one letter left untyped. */
export interface SearchResult {
  entry: SearchEntry;
  cost: number;
  /** The part of `cost` that is for query words the entry lacks. */
  missingCost: number;
}

/** For a query word that the entry has in no title and no category. */
const MISSING_WORD_COST: Record<WordRole, number> = {
  keyword: 40,
  equipment: 24,
  qualifier: 9,
  stopWord: 0,
};

/** For a query word that the entry has, but not in the title being scored. */
const OUTSIDE_TITLE_COST: Record<WordRole, number> = {
  keyword: 12,
  equipment: 4,
  qualifier: 6,
  stopWord: 0,
};

/** For a word of the title that the query omits. */
const MAX_OMITTED_TERM_COST: Record<WordRole, number> = {
  keyword: 8,
  equipment: 4,
  qualifier: 5,
  stopWord: 1,
};
const BASE_OMITTED_TERM_COST = 3;

const ALIAS_COST = 1;
const WORD_ORDER_COST = 2;
const CATEGORY_ONLY_COST = 60;
const MAX_RARITY_COST = 1;

const RARITY_COST_BY_SLUG = new Map<string | null, number>(
  POPULAR_SLUGS.map((slug, rank) => [slug, rank / POPULAR_SLUGS.length / 2]),
);

function scoreTitle(title: Term[], matches: WordMatch[]): number {
  const omittedTerms = title.slice();
  let cost = 0;
  let previousIndex = 0;
  for (const { role, costByTerm } of matches) {
    let wordCost = Infinity;
    let termIndex = -1;
    for (let index = 0; index < omittedTerms.length; index += 1) {
      const termCost = costByTerm.get(omittedTerms[index]) ?? Infinity;
      if (termCost < wordCost) {
        wordCost = termCost;
        termIndex = index;
      }
    }
    if (termIndex === -1) {
      cost += OUTSIDE_TITLE_COST[role];
    } else {
      cost += wordCost + (termIndex < previousIndex ? WORD_ORDER_COST : 0);
      previousIndex = termIndex;
      omittedTerms.splice(termIndex, 1);
    }
  }
  if (omittedTerms.length === title.length) {
    return CATEGORY_ONLY_COST;
  }
  for (const { role, spelling } of omittedTerms) {
    cost += Math.min(
      BASE_OMITTED_TERM_COST + spelling.length,
      MAX_OMITTED_TERM_COST[role],
    );
  }
  return cost;
}

/** Scores `entry` by its title that is closest to the query. */
export function scoreEntry(
  entry: SearchEntry,
  matches: WordMatch[],
): SearchResult {
  const presentMatches: WordMatch[] = [];
  let missingCost = 0;
  for (const match of matches) {
    if (match.entries.has(entry)) {
      presentMatches.push(match);
    } else {
      missingCost += MISSING_WORD_COST[match.role];
    }
  }
  const titleCost = entry.titles.reduce(
    (lowestCost, title, index) =>
      Math.min(
        lowestCost,
        scoreTitle(title, presentMatches) + (index > 0 ? ALIAS_COST : 0),
      ),
    Infinity,
  );
  const rarityCost =
    RARITY_COST_BY_SLUG.get(entry.exercise.slug) ?? MAX_RARITY_COST;
  return { entry, missingCost, cost: missingCost + titleCost + rarityCost };
}
