const { transform } = require("jest-expo/jest-preset");

// Packages that are published as ES modules or as untranspiled source.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "nativewind",
  "lucide-react-native",
  "standard-navigation",
  "uuid",
];

const defineProject = (platform, testPatterns) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: testPatterns.map(
    (pattern) => `<rootDir>/test/${pattern}.test.js?(x)`,
  ),
  transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
  ],
  moduleNameMapper: {
    "\\.(css|wasm)$": "<rootDir>/test/support/emptyAsset.js",
  },
  modulePathIgnorePatterns: ["<rootDir>/dev/dist"],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    defineProject("ios", ["{rules,runtime,device}/*"]),
    defineProject("android", ["device/*"]),
    defineProject("web", ["device/contract"]),
  ],
};
