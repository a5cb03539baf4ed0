import { Text } from "react-native";

const VARIANTS = {
  measure: "font-noto-bold text-measure",
  title: "font-noto-bold text-title",
  heading: "font-noto-semibold text-heading",
  action: "font-noto-semibold text-body",
  name: "font-noto-medium text-body",
  body: "font-noto-regular text-body",
  section: "font-noto-semibold text-detail",
  detail: "font-noto-regular text-detail",
  tag: "font-noto-semibold text-tag",
  small: "font-noto-regular text-tag",
};

const TONES = {
  text: "text-text",
  muted: "text-muted",
  onPrimary: "text-onPrimary",
  amber: "text-amber",
  red: "text-red",
  green: "text-green",
  blue: "text-blue",
};

const ThemedText = ({ variant = "body", tone = "text", ...textProps }) => (
  <Text
    className={`${VARIANTS[variant]} ${TONES[tone]}`}
    maxFontSizeMultiplier={2}
    {...textProps}
  />
);

export default ThemedText;
