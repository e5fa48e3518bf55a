import { groupItems } from '../../utils/collections';
import type { Exercise } from '../models/exercise';
import { getRarity } from './searchPopularity';
import { scoreTitles } from './searchTitleScore';
import type { SearchEntry } from './searchIndex';
import type { WordMatch } from './searchWordMatches';
import type { WordRole } from './searchWordRoles';

export interface SearchResult {
  exercise: Exercise;
  /** 0 if the query is the name; a higher cost ranks lower. */
  cost: number;
  /** The part of `cost` that is for query words which the exercise lacks. */
  missingCost: number;
}

/** For a query word that is in no title and no category of the entry. */
const MISSING_WORD_COST: Record<WordRole, number> = {
  keyword: 40,
  detail: 22,
  equipment: 14,
  qualifier: 9,
  stopWord: 0,
};

/** Names put modifiers first and the movement last, so a later keyword weighs more. */
const KEYWORD_POSITION_COST = 3;

const CATEGORY_ONLY_COST = 24;

function scoreMissingWords(entry: SearchEntry, matches: WordMatch[]): number {
  return matches.reduce((cost, { role, fieldByEntry }, index) => {
    if (fieldByEntry.has(entry)) {
      return cost;
    }
    const positionCost = role === 'keyword' ? index * KEYWORD_POSITION_COST : 0;
    return cost + MISSING_WORD_COST[role] + positionCost;
  }, 0);
}

function scorePresentWords(entry: SearchEntry, matches: WordMatch[]): number {
  const rarity = getRarity(entry.exercise);
  if (!matches.some(match => match.fieldByEntry.get(entry) === 'title')) {
    return CATEGORY_ONLY_COST * rarity;
  }
  const presentMatches = matches.filter(match => match.fieldByEntry.has(entry));
  return scoreTitles(entry.titles, presentMatches, rarity);
}

export function scoreEntries(
  entries: SearchEntry[],
  matches: WordMatch[],
): SearchResult[] {
  const results: SearchResult[] = [];
  let lowestCost = Infinity;
  for (const entry of entries) {
    const missingCost = scoreMissingWords(entry, matches);
    // rankResults would drop any other entry, so its titles are not scored.
    if (missingCost <= lowestCost) {
      const cost = missingCost + scorePresentWords(entry, matches);
      lowestCost = Math.min(lowestCost, cost);
      results.push({ exercise: entry.exercise, cost, missingCost });
    }
  }
  return results;
}

/**
 * Orders `results` by cost, and drops those that lack more of the query than
 * the best one. Costs repeat, so sorting the distinct ones is cheaper.
 */
export function rankResults(results: SearchResult[]): Exercise[] {
  const groups = [...groupItems(results, ({ cost }) => cost).values()].sort(
    (first, second) => first[0].cost - second[0].cost,
  );
  const exercises = new Set<Exercise>();
  for (const group of groups) {
    for (const { exercise, missingCost } of group) {
      if (missingCost <= groups[0][0].missingCost) {
        exercises.add(exercise);
      }
    }
  }
  return [...exercises];
}
