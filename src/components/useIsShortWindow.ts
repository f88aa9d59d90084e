import { useWindowDimensions } from 'react-native'

const MIN_TALL_WINDOW_HEIGHT = 700

/** Returns true where a decorative picture would push text or a keypad out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT
}
