import { normalizeSearchText, type Category } from '@semt/domain';

import { matchesTags, type TagPattern, type Tags } from '../element';

/** What the source says about a place. The texts are folded, so patterns are in lower-case ASCII. */
export interface PlaceFacts {
  tags: Tags;
  foldedName: string;
  foldedDescription: string;
  category?: Category;
}

/** Every condition that a rule has must hold. */
export interface Rule {
  tags?: TagPattern;
  /** A second pattern that must match as well. */
  withTags?: TagPattern;
  exceptTags?: TagPattern;
  name?: RegExp;
  exceptName?: RegExp;
  description?: RegExp;
  categories?: readonly Category[];
}

export const DOCUMENTED: TagPattern = { wikidata: '*', wikipedia: '*', heritage: '*' };

export function createFacts(tags: Tags, name: string): PlaceFacts {
  return {
    tags,
    foldedName: normalizeSearchText(name),
    foldedDescription: normalizeSearchText(tags.description ?? ''),
  };
}

export function matchesRule({ tags, foldedName, foldedDescription, category }: PlaceFacts, rule: Rule): boolean {
  return (
    (!rule.categories || rule.categories.some((ruleCategory) => ruleCategory === category)) &&
    (!rule.name || rule.name.test(foldedName)) &&
    (!rule.exceptName || !rule.exceptName.test(foldedName)) &&
    (!rule.description || rule.description.test(foldedDescription)) &&
    (!rule.tags || matchesTags(tags, rule.tags)) &&
    (!rule.withTags || matchesTags(tags, rule.withTags)) &&
    (!rule.exceptTags || !matchesTags(tags, rule.exceptTags))
  );
}

/** Returns the keys of `table` that have at least one matching rule. */
export function listMatchingKeys<Key extends string>(facts: PlaceFacts, table: Record<Key, Rule[]>): Key[] {
  return (Object.keys(table) as Key[]).filter((key) => table[key].some((rule) => matchesRule(facts, rule)));
}
