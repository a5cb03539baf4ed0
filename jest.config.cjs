const { transform } = require("jest-expo/jest-preset");

const shippedAsSource = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "nativewind",
  "lucide-react-native",
  "standard-navigation",
  "uuid",
];

const project = (platform, folders) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: folders.map((name) => `<rootDir>/test/${name}/**/*.test.js?(x)`),
  transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`/node_modules/(?!${shippedAsSource.join("|")})`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project("ios", ["rules", "app", "screens", "device"]),
    project("android", ["device"]),
  ],
};
