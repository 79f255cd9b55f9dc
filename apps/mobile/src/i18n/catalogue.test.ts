import * as english from './en';
import * as turkish from './tr';

function listPlaceholders(texts, path = '') {
  if (typeof texts === 'string') {
    return [...new Set(texts.match(/{{\w+/g))].map((placeholder) => `${path} ${placeholder}`);
  }
  return Object.entries(texts).flatMap(([key, value]) => listPlaceholders(value, `${path}.${key}`));
}

// The compiler checks the keys of both languages, and the values that a call passes against the English text only.
it('has no Turkish placeholder that the English text lacks', () => {
  const englishPlaceholders = listPlaceholders(english);

  expect(listPlaceholders(turkish).filter((placeholder) => !englishPlaceholders.includes(placeholder))).toEqual([]);
});
