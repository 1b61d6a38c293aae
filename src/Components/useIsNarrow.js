import { useSafeAreaFrame } from "react-native-safe-area-context";

const MIN_REGULAR_WIDTH = 360;

/** Returns true on a phone so narrow that decoration has to give way to text. */
const useIsNarrow = () => useSafeAreaFrame().width < MIN_REGULAR_WIDTH;

export default useIsNarrow;
