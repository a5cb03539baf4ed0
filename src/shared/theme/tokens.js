export const colors = {
  background: "#121212",
  card: "#1C1C1E",
  line: "#27272A",
  text: "#F4F4F5",
  muted: "#A1A1AA",
  primary: "#FFFFFF",
  onPrimary: "#121212",
  amber: "#F5B53F",
  red: "#FF7A70",
  green: "#5FD08A",
  blue: "#7DB8FF",
  scrim: "#000000B3",
};

/** The ground on which each state colour keeps a contrast of 4.5. */
export const tints = {
  amber: "#3A3122",
  red: "#3C2929",
  green: "#25352D",
  blue: "#2A323E",
  muted: "#2C2C30",
};

export const radii = { card: 16, control: 12, pill: 999 };

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 };

export const sizes = {
  target: 48,
  button: 56,
  icon: 20,
  readableWidth: 640,
  twoPaneWidth: 760,
};

export const fonts = {
  regular: "NotoSans_400Regular",
  medium: "NotoSans_500Medium",
  semibold: "NotoSans_600SemiBold",
  bold: "NotoSans_700Bold",
};

/** Font size and line height, in points. */
export const typeScale = {
  measure: [36, 46],
  title: [24, 32],
  heading: [18, 24],
  body: [16, 22],
  detail: [14, 20],
  tag: [12, 16],
};
