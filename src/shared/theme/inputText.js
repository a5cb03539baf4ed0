import { colors, fonts, typeScale } from "./tokens";

/** FieldContainer draws the focus ring, so the input's own outline is removed. */
export const getInputTextStyle = (size, weight = "regular") => ({
  color: colors.text,
  fontFamily: fonts[weight],
  fontSize: typeScale[size][0],
  outlineStyle: "solid",
  outlineWidth: 0,
  paddingHorizontal: 0,
});

export const INPUT_COLOR_PROPS = {
  placeholderTextColor: colors.muted,
  selectionColor: colors.amber,
  keyboardAppearance: "dark",
};
