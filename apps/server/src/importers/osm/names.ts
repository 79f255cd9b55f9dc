import { normalizeSearchText } from '@semt/domain';

import { removeDuplicates } from '../collections';
import { convertToTitleCase } from '../source-text';
import { splitValues, type Tags } from './element';

const NAME_KEYS = ['name', 'name:tr', 'name:en'];
const ALIAS_KEY = /^(name(:tr|:en)?|(int|loc)_name|(alt|old|official|short)_name(:.+)?)$/;
/** OpenStreetMap's own limit for a tag value. */
const MAX_NAME_LENGTH = 255;
const MAX_ACRONYM_LENGTH = 5;

function listNames(value: string | undefined): string[] {
  return splitValues(value).filter((name) => /[\p{L}\p{N}]/u.test(name) && name.length <= MAX_NAME_LENGTH);
}

export function hasLatinLetter(name: string): boolean {
  return /\p{Script=Latin}/u.test(name);
}

/** Recases a name typed in one case. Without an İ beside it, an I may be i or ı, so such a name stays as it is. */
function repairCase(name: string): string {
  const isLowerCase = !/\p{Lu}/u.test(name.slice(1));
  const isUpperCase = !/\p{Ll}/u.test(name) && name.length > MAX_ACRONYM_LENGTH;
  const isAmbiguous = name.includes('I') && !name.includes('İ');
  return isLowerCase || (isUpperCase && !isAmbiguous) ? convertToTitleCase(name) : name;
}

/** Removes a trailing note, as in "Basilica Cistern (Exit)". */
function removeQualifier(name: string): string {
  return name.replace(/ \([^()]*\)$/, '');
}

/** A link to a section is about something larger than the element. ", Istanbul" only disambiguates the article. */
function listWikipediaTitles({ wikipedia = '' }: Tags): string[] {
  const title = /^[a-z]{2,3}:([^#]+)$/.exec(wikipedia)?.[1];
  return listNames(title?.replaceAll('_', ' ').replace(/, [^,]+$/, '')).map(removeQualifier);
}

/** A name in another script gives way to one in Latin letters, if the element has any. */
export function getName(tags: Tags): string | undefined {
  const [firstName, ...otherNames] = NAME_KEYS.flatMap((key) => listNames(tags[key]));
  if (!firstName || !/\p{L}/u.test(firstName)) {
    return firstName;
  }
  return repairCase([firstName, ...otherNames, ...listWikipediaTitles(tags)].find(hasLatinLetter) ?? firstName);
}

export function getEnglishName(tags: Tags, name: string): string | null {
  const [englishName] = listNames(tags['name:en']).map(removeQualifier);
  return englishName && normalizeSearchText(englishName) !== normalizeSearchText(name) ? englishName : null;
}

/** Returns the other names of all `tagSets`, without those that search would fold to `name` or to each other. */
export function listAliases(tagSets: Tags[], name: string): string[] {
  const names = tagSets.flatMap((tags) => [
    ...Object.keys(tags)
      .filter((key) => ALIAS_KEY.test(key))
      .sort()
      .flatMap((key) => listNames(tags[key])),
    ...listWikipediaTitles(tags),
  ]);
  return removeDuplicates([name, ...names], normalizeSearchText).slice(1);
}
