import { useWindowDimensions } from "react-native";
import { sizes } from "@shared/theme/tokens";

/** Whether the window is wide enough for a list and a detail pane. */
export const useIsWide = () =>
  useWindowDimensions().width >= sizes.twoPaneWidth;
