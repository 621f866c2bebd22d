import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** On a narrow or short window, pictures shrink so that text and actions stay in view. */
export function useWindowClass(): { isNarrow: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}
