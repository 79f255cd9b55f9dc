import type { Locale } from '@semt/domain';
import type { Request } from 'express';

import type { Dependencies } from '../dependencies';
import type { Html } from '../html';

export interface PageContext {
  dependencies: Dependencies;
  request: Request;
  locale: Locale;
}

export interface WebPage {
  title: string;
  content: Html;
  /** Shown above the title. */
  cover?: Html;
  /** Additional elements of `<head>`. */
  head?: Html;
  /** Defaults to 200. */
  status?: number;
}
