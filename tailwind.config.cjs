const { colors, fonts, typeScale } = require("./src/shared/theme/tokens.js");

const mapEntries = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(convert));

module.exports = {
  content: {
    relative: true,
    files: ["./src/shared/components/ThemedText.jsx"],
  },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors,
    fontFamily: mapEntries(fonts, ([weight, name]) => [`noto-${weight}`, name]),
    fontSize: mapEntries(typeScale, ([name, points]) => [
      name,
      points.map((size) => `${size}px`),
    ]),
  },
};
