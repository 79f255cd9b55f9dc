import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 250;

/** Whether text is so large for the screen that one long word needs a row's whole width, as at 160% on 390 dp. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
