import type { ReactElement, ReactNode } from 'react';

/** A tab of Place Detail. The whole page is one virtualised list, to which the selected tab supplies the rows. */
export interface PlaceTab {
  /** The value of the route's `tab` parameter. */
  key: string;
  label: string;
  /** Each needs a `key`. */
  rows: ReactElement[];
  /** A sheet or dialog that the rows share. */
  overlay?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}
