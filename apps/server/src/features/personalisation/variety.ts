import { getPlaceKind, type PlaceSummary } from '@semt/domain';

import { splitSearchWords } from '../search/search-lexemes';
import { findVocabularyByWord } from '../search/vocabulary-words';

const MAX_BRANCH_COUNT = 3;

type NamedPlace = Pick<PlaceSummary, 'name' | 'category'>;

/**
 * The data names no chains, so a venue's chain is the first word of its name that is not a category or cuisine:
 * "Starbucks", "Starbucks Coffee" and "Starbucks Moda" share one. Sights must have the same whole name.
 */
function getChainKey({ name, category }: NamedPlace): string {
  const words = splitSearchWords(name);
  const brandWord = getPlaceKind(category) === 'venue' && words.find((word) => findVocabularyByWord(word).length === 0);
  return brandWord || words.join(' ');
}

/**
 * Selects up to `count` of `candidates`, which are best first, and keeps their order. It takes one branch of a chain
 * and `maxPerCategory` places of a category, and relaxes these limits only when too few places remain.
 */
export function selectVariedPlaces<Candidate extends NamedPlace>(
  candidates: Candidate[],
  count: number,
  maxPerCategory = Math.ceil(count / 2),
): Candidate[] {
  const selected = new Set<Candidate>();
  const branchCounts = new Map<string, number>();
  const categoryCounts = new Map<string, number>();

  function selectWithinLimits(branchLimit: number, categoryLimit: number): void {
    for (const candidate of candidates) {
      const categoryCount = categoryCounts.get(candidate.category) ?? 0;
      if (selected.size === count || selected.has(candidate) || categoryCount >= categoryLimit) {
        continue;
      }
      const chainKey = getChainKey(candidate);
      const branchCount = branchCounts.get(chainKey) ?? 0;
      if (branchCount < branchLimit) {
        selected.add(candidate);
        branchCounts.set(chainKey, branchCount + 1);
        categoryCounts.set(candidate.category, categoryCount + 1);
      }
    }
  }

  selectWithinLimits(1, maxPerCategory);
  selectWithinLimits(1, count);
  selectWithinLimits(MAX_BRANCH_COUNT, count);
  return candidates.filter((candidate) => selected.has(candidate));
}
