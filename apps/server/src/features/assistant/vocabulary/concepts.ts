import type { Amenity, Category, Cuisine, Locale, VibeTag } from '@semt/domain';

/** A word whose concept depends on its neighbours. */
export type Homonym =
  | 'eat'
  | 'drink'
  | 'garden'
  | 'outdoors'
  | 'historic'
  | 'old'
  | 'art'
  | 'open'
  | 'close'
  | 'quite'
  | 'bored'
  | 'skipOrMoveOn'
  | 'pastaOrCake'
  | 'suitable'
  | 'marketOrSunday'
  | 'neighbourhood'
  | 'turkish'
  | 'italian'
  | 'asian'
  | 'foreign';

/** What a cue says about the terms in its scope. English cues mostly precede them, and Turkish cues follow. */
export type CueEffect = 'lack' | 'refuse' | 'dislike' | 'unimportant' | 'past' | 'near' | 'after';

export type Concept =
  | `category:${Category}`
  | `cuisine:${Cuisine}`
  | `tag:${VibeTag}`
  | `amenity:${Amenity}`
  | `area:${string}`
  | `flag:${'nearby' | 'closer' | 'openNow' | 'asianShore' | 'europeanShore'}`
  | `food:${'meat' | 'alcohol' | 'other'}`
  | `drawback:${'crowded' | 'expensive' | 'touristy'}`
  | `homonym:${Homonym}`
  | `${CueEffect}:${'next' | 'previous'}`
  | `request:${'outing' | 'booking' | 'suggestion' | 'wish'}`
  | `route:${'explicit' | 'plan' | 'dayOut' | 'then'}`
  | `time:${'now' | 'today' | 'dayPart' | 'other' | 'lasting'}`
  | `followUp:${'more' | 'refine'}`
  | `offTopic:${'task' | 'service' | 'subject' | 'question'}`
  | `link:${'and' | 'or' | 'comma'}`
  | 'boundary'
  | 'liking'
  | 'placeNoun'
  | 'landmark'
  | 'preposition'
  | 'filler'
  | 'commonWord'
  | 'unknown';

/**
 * Comma-separated phrases for each concept. Case and accents are ignored, and the longest match wins.
 * In a phrase, `a|b` is either word, `a?` is optional, `a*` takes any ending and `a!` takes none.
 */
export type PhraseTable = Partial<Record<Concept, Partial<Record<Locale, string>>>>;
