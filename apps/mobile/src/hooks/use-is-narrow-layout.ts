import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 320;

/** Whether a small phone or large text leaves a name inside a card too little width beside a cover. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= NARROW_WIDTH;
}
