// ESLint settings that reject what Node or Chromium provide and a phone does not.

// prettier-ignore
const GLOBAL_NAMES = [
  "AbortController", "URL", "require",
  "setTimeout", "clearTimeout", "setInterval", "clearInterval",
];

// Missing from Hermes, or dependent on its partial Intl support.
// prettier-ignore
const UNSUPPORTED_METHODS = [
  "toSorted", "toReversed", "toSpliced", "groupBy", "fromAsync", "withResolvers",
  "localeCompare", "toLocaleString", "toLocaleDateString", "toLocaleTimeString",
  "isWellFormed", "toWellFormed",
];

// prettier-ignore
const WEB_ONLY_PROPS = [
  "aria-describedby", "aria-invalid", "aria-current", "aria-controls", "aria-pressed",
  "aria-required", "dataSet", "href", "onClick", "onKeyDown",
];

// prettier-ignore
const WEB_ONLY_STYLES = [
  "whiteSpace", "wordBreak", "overflowWrap", "textOverflow", "overflowX", "overflowY",
  "visibility", "background", "border", "outline", "caretColor", "transition.*",
  "animation.*", "grid.+",
];

export const phoneConfig = {
  languageOptions: {
    globals: Object.fromEntries(GLOBAL_NAMES.map((name) => [name, "readonly"])),
  },
  rules: {
    "no-restricted-globals": [
      "error",
      "Intl",
      "WeakRef",
      "FinalizationRegistry",
      "SharedArrayBuffer",
      "globalThis",
    ],
    "no-restricted-properties": [
      "error",
      ...UNSUPPORTED_METHODS.map((property) => ({
        property,
        message: "Hermes does not fully support it.",
      })),
    ],
    "no-restricted-imports": [
      "error",
      {
        paths: ["react-dom", "react-native-web", "lucide-react-native"],
        patterns: ["node:*"],
      },
    ],
    "no-restricted-syntax": [
      "error",
      {
        selector: "JSXElement > JSXExpressionContainer > Literal[value=' ']",
        message: "React Native throws on a string outside <Text>.",
      },
      {
        selector: "JSXOpeningElement[name.name=/^[a-z]/]",
        message: "DOM elements do not exist in React Native.",
      },
      {
        selector: `JSXAttribute[name.name=/^(${WEB_ONLY_PROPS.join("|")})$/]`,
        message: "Only react-native-web supports this prop.",
      },
      {
        selector: `CallExpression[callee.object.name="StyleSheet"] Property Property[key.name=/^(${WEB_ONLY_STYLES.join("|")})$/]`,
        message: "Only react-native-web supports this style.",
      },
    ],
  },
};
