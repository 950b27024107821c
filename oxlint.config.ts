import { defineConfig, type OxlintOverride } from "oxlint";

/** A server feature imports only those before it. */
const FEATURES = [
  "accounts",
  "organisation",
  "people",
  "notifications",
  "approvals",
  "holidays",
  "schedules",
  "leave",
  "receipts",
  "expenses",
  "trips",
  "attendance",
  "timesheets",
  "reimbursements",
  "recharge",
  "payroll",
  "reports",
  "dashboard",
];

const NOT_FOR_THE_SERVER = ["**/dev/**", "**/test/**", "@hr/client/**"];

function forbidImports(files: string, group: string[]): OxlintOverride {
  return { files: [files], rules: { "no-restricted-imports": ["error", { patterns: [{ group }] }] } };
}

function featureOrder(feature: string, position: number): OxlintOverride {
  const later = FEATURES.slice(position + 1).flatMap((name) => [`../${name}/**`, `../../${name}/**`]);
  return forbidImports(`apps/server/src/features/${feature}/**`, [...NOT_FOR_THE_SERVER, ...later]);
}

export default defineConfig({
  plugins: ["typescript", "import", "react", "unicorn", "oxc"],
  categories: { correctness: "error" },
  ignorePatterns: ["*.generated.*"],
  rules: {
    eqeqeq: "error",
    "no-nested-ternary": "error",
    "import/no-cycle": "error",
    "import/no-duplicates": "error",
    "react/rules-of-hooks": "error",
    "typescript/no-explicit-any": "error",
    "typescript/no-non-null-assertion": "error",
    "typescript/ban-ts-comment": "error",
    "typescript/consistent-type-assertions": ["error", { assertionStyle: "never" }],
    "typescript/no-misused-promises": "error",
  },
  overrides: [
    forbidImports("apps/server/src/**", NOT_FOR_THE_SERVER),
    ...FEATURES.map(featureOrder),
    forbidImports("packages/rules/src/**", [
      "**/apps/**",
      "**/test/**",
      "@hr/**",
      "node:*",
      "react",
      "react-native",
      "kysely",
      "pg",
    ]),
    forbidImports("packages/client/src/**", [
      "**/apps/**",
      "**/test/**",
      "node:*",
      "expo",
      "expo-*",
      "@hr/rules/calendar/zones",
    ]),
    {
      // This code runs on Hermes, and neither Node nor Chromium would show what that lacks.
      files: ["packages/*/src/**", "apps/phone/src/**"],
      rules: {
        "no-restricted-globals": [
          "error",
          "document",
          "window",
          "localStorage",
          "sessionStorage",
          "location",
          "navigator",
          "crypto",
          "Buffer",
          "Temporal",
          "Iterator",
          "WebAssembly",
          "indexedDB",
          "Worker",
          "MessageChannel",
          "BroadcastChannel",
          "DisposableStack",
          "AsyncDisposableStack",
        ],
        "no-restricted-properties": [
          "error",
          { property: "toSorted" },
          { property: "formatToParts" },
          { property: "formatRange" },
          { property: "intersection", allowObjects: ["z"] },
          { property: "union", allowObjects: ["z"] },
          { property: "symmetricDifference" },
          { property: "isSubsetOf" },
          { property: "isSupersetOf" },
          { property: "isDisjointFrom" },
          { property: "getOrInsert" },
          { property: "getOrInsertComputed" },
          { property: "toBase64" },
          { property: "toHex" },
          { object: "Uint8Array", allowProperties: ["from", "of"] },
          { object: "JSON", allowProperties: ["parse", "stringify"] },
          { object: "Symbol", property: "dispose" },
          { object: "Symbol", property: "asyncDispose" },
          { object: "Array", property: "fromAsync" },
          { object: "Math", property: "sumPrecise" },
          { object: "Promise", property: "try" },
          { object: "Promise", property: "withResolvers" },
          { object: "RegExp", property: "escape" },
          { object: "Map", property: "groupBy" },
          { object: "Object", property: "groupBy" },
          { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
        ],
      },
    },
    {
      files: ["**/*.test.*", "**/test/**", "e2e/**", "drills/**"],
      rules: {
        "no-restricted-globals": "off",
        "no-restricted-imports": "off",
        "no-restricted-properties": "off",
        "typescript/require-array-sort-compare": "off",
      },
    },
  ],
});
