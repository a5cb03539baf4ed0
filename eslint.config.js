import js from "@eslint/js";
import imports from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import aliases from "./aliases.cjs";
import { phoneConfig } from "./eslint.phone.js";

const importDirections = [
  { target: "./src", from: ["./dev", "./test", "./bench"] },
  { target: "./index.js", from: ["./dev", "./test", "./bench"] },
  { target: "./src/shared", from: ["./src/app", "./src/features"] },
  { target: ["./src/features", "./src/device"], from: "./src/app" },
  { target: "./src/device", from: "./src/features" },
  {
    target: ["./src/app", "./src/features", "./src/shared", "./dev"],
    from: "./src/device",
  },
  { target: "./src/shared/rules", from: "./src", except: ["./shared/rules"] },
  {
    target: "./dev/server",
    from: "./src",
    except: ["./shared/rules", "./shared/theme/tokens.js"],
  },
  { target: "./dev/server", from: "./dev/sample" },
];

export default [
  { ignores: ["build", "dev/dist", "ios", "android", "**/.expo"] },
  js.configs.recommended,
  {
    files: ["**/*.{js,jsx,cjs}"],
    plugins: { import: imports, react },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      react: { version: "detect" },
      "import/extensions": [".js", ".jsx"],
      "import/ignore": ["node_modules"],
      "import/resolver": {
        alias: { map: Object.entries(aliases), extensions: [".js", ".jsx"] },
      },
    },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat["jsx-runtime"].rules,
      "react/prop-types": "off",
      eqeqeq: ["error", "smart"],
      "prefer-const": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/named": "error",
      // The resolver cannot follow package `exports`, so only project paths are checked.
      "import/no-unresolved": [
        "error",
        { ignore: ["^(?!\\.|@app/|@features/|@shared/)"] },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: importDirections }],
    },
  },
  {
    files: ["src/**/*.{js,jsx}", "dev/device/**/*.{js,jsx}"],
    ...reactHooks.configs.flat.recommended,
  },
  {
    ignores: ["src/**", "index.js"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["src/**/*.{js,jsx}", "index.js"],
    ignores: ["src/features/scan/decoderPage/**"],
    ...phoneConfig,
  },
  {
    files: [
      "src/features/scan/decoderPage/**/*.js",
      "dev/device/**/*.{js,jsx}",
      "{bench,test/browser}/**/*.js",
      "test/device/support/browserHarness.js",
    ],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["test/{rules,runtime,device}/**/*.{js,jsx}"],
    languageOptions: { globals: globals.jest },
  },
];
