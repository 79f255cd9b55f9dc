import { parseDislikedTag, type VocabularyLabels } from '@semt/domain';

/** Returns the user's word for a `kind:value` string, or the bare value of one that only a newer server knows. */
export function formatDislikedTag(dislikedTag: string, vocabulary: VocabularyLabels): string {
  const dislike = parseDislikedTag(dislikedTag);
  switch (dislike?.kind) {
    case 'tag':
      return vocabulary.tag[dislike.value];
    case 'category':
      return vocabulary.category[dislike.value];
    case 'cuisine':
      return vocabulary.cuisine[dislike.value];
    default:
      return dislikedTag.replace(/^\w+:/, '');
  }
}
