import { VOCABULARY_LABELS } from '@semt/domain';

import * as errorTexts from './errors';
import * as generalTexts from './general';
import * as operatorTexts from './operator';
import * as staffTexts from './staff';

export const en = {
  ...generalTexts,
  ...errorTexts,
  ...staffTexts,
  ...operatorTexts,
  vocabulary: { ...VOCABULARY_LABELS.en },
};
