const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "**/dist/",
    "**/.expo/",
    "mobile/lib/api/generated/",
    "mobile/dev/public/",
    "mobile/e2e/output/",
  ]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "mobile" } } },
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
      // TypeScript already checks these, and they parse every dependency.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error", "@typescript-eslint/no-non-null-assertion": "error" },
  },
  {
    files: ["mobile/*.{ts,tsx}", "mobile/{app,components,lib,modules}/**"],
    rules: {
      "no-console": "error",
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["**/dev/**", "**/__tests__/**"], message: "Production code imports no stand-in." }] },
      ],
    },
  },
]);
