import { VOCABULARY_LABELS } from '@semt/domain';

import type { en } from '../en';
import * as errorTexts from './errors';
import * as generalTexts from './general';
import * as operatorTexts from './operator';
import * as staffTexts from './staff';

export const tr: typeof en = {
  ...generalTexts,
  ...errorTexts,
  ...staffTexts,
  ...operatorTexts,
  vocabulary: { ...VOCABULARY_LABELS.tr },
};
