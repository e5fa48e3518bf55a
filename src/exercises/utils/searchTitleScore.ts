import type { Term } from './searchIndex';
import type { WordMatch } from './searchWordMatches';
import type { WordRole } from './searchWordRoles';

/** For a query word that the exercise has, but not in the title being scored. */
const OUTSIDE_TITLE_COST: Record<WordRole, number> = {
  keyword: 12,
  detail: 10,
  equipment: 3,
  qualifier: 5,
  stopWord: 0,
};

/** A term of the title that the query omits costs its letters, up to a limit. */
const OMITTED_LETTER_COST = 2;
const MAX_OMITTED_TERM_COST: Record<WordRole, number> = {
  keyword: 8,
  detail: 8,
  equipment: 4,
  qualifier: 5,
  stopWord: 1,
};

const WORD_ORDER_COST = 2;
const ALIAS_COST = 1;
/** For a name without any query word: "plank" lists the planks before "Plank row". */
const ALIAS_ONLY_FACTOR = 2;

// This runs for each title of each candidate on every keystroke, without a JIT,
// so it uses indexed loops and a bit mask instead of allocating.
function scoreTitle(
  title: Term[],
  matches: WordMatch[],
  rarity: number,
): number {
  let outsideCost = 0;
  let insideCost = 0;
  let matchedMask = 0;
  let previousIndex = 0;
  for (let wordIndex = 0; wordIndex < matches.length; wordIndex += 1) {
    const { role, costByTerm } = matches[wordIndex];
    let bestCost = Infinity;
    let bestIndex = -1;
    for (let index = 0; index < title.length; index += 1) {
      const cost = costByTerm.get(title[index]) ?? Infinity;
      if (cost < bestCost && (matchedMask & (1 << index)) === 0) {
        bestCost = cost;
        bestIndex = index;
      }
    }
    if (bestIndex === -1) {
      outsideCost += OUTSIDE_TITLE_COST[role];
    } else {
      insideCost +=
        bestCost + (bestIndex < previousIndex ? WORD_ORDER_COST : 0);
      matchedMask |= 1 << bestIndex;
      previousIndex = bestIndex;
    }
  }
  if (matchedMask === 0) {
    return Infinity;
  }
  for (let index = 0; index < title.length; index += 1) {
    if ((matchedMask & (1 << index)) === 0) {
      const { role, spelling } = title[index];
      insideCost += Math.min(
        spelling.length * OMITTED_LETTER_COST,
        MAX_OMITTED_TERM_COST[role],
      );
    }
  }
  return outsideCost + insideCost * rarity;
}

/**
 * The cost of the title that is closest to the query. `titles[0]` is the name.
 * `rarity` discounts what the query leaves untyped.
 */
export function scoreTitles(
  titles: Term[][],
  matches: WordMatch[],
  rarity: number,
): number {
  let cost = scoreTitle(titles[0], matches, rarity);
  const aliasFactor = cost === Infinity ? ALIAS_ONLY_FACTOR : 1;
  for (let index = 1; index < titles.length; index += 1) {
    const aliasCost = scoreTitle(titles[index], matches, rarity * aliasFactor);
    cost = Math.min(cost, aliasCost + ALIAS_COST);
  }
  return cost;
}
