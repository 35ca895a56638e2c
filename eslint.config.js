const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");

const TEST_FILES = ["**/__tests__/**", "e2e/**"];

const TOOLING_IMPORTS = {
  regex: "^(@test/|(\\.\\./|\\./)+(dev|test|bench|e2e)/)",
  message: "Production code must not import dev/, test/, bench/ or e2e/.",
};

// Metro does not remove unused exports, so an index import adds the whole library to the bundle.
const INDEX_IMPORTS = [
  { name: "date-fns", message: 'Import one function, such as "date-fns/addDays".' },
  { name: "@expo/vector-icons", message: 'Import "@expo/vector-icons/Feather".' },
];

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: INDEX_IMPORTS, patterns: [TOOLING_IMPORTS, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "ios/", "android/", "test-results/"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: ["error", "multi-line"],
      "no-nested-ternary": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@{,shared,watch,modules,test}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: ["builtin"],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
      // tsc and the test runners report unresolved imports, and these rules parse every dependency.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: {
      globals: { __dirname: "readonly", jest: "readonly", beforeAll: "readonly" },
    },
  },
  {
    files: ["client/**", "shared/**", "watch/reference/**", "dev/**", "test/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes has no Array.prototype.toSorted." },
        { property: "groupBy", message: "Hermes has no Object.groupBy or Map.groupBy." },
      ],
    },
  },
  restrictImports(["index.ts", "client/**", "server/**", "shared/**", "modules/**"]),
  restrictImports(["client/domain/**", "watch/reference/**"], {
    regex: "^(@/(?!domain/)|@modules/|react|expo|zustand|i18next)",
    message: "The domain is pure: no React, no I/O and no other layer.",
  }),
  restrictImports(["client/services/**"], {
    regex: "^@/(stores|screens|components|navigation|hooks)/",
    message: "A service must not import the layers above it.",
  }),
  restrictImports(["client/stores/**"], {
    regex: "^(@/(screens|components|navigation|hooks)/|@modules/|react$|react-native|expo)",
    message: "A store uses the domain and service interfaces only.",
  }),
  restrictImports(["client/screens/**", "client/components/**"], {
    regex: "^(@/services/|@modules/)",
    allowTypeImports: true,
    message: "Screens and components reach services through stores and hooks.",
  }),
]);
