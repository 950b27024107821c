import { defineConfig, type OxlintOverride } from "oxlint";

/** On the server and in the client, a feature imports only those before it. */
const FEATURES = [
  "accounts",
  "organisation",
  "people",
  "notifications",
  "api-keys",
  "approvals",
  "holidays",
  "schedules",
  "leave",
  "projects",
  "receipts",
  "expenses",
  "trips",
  "cards",
  "attendance",
  "terminals",
  "timesheets",
  "reimbursements",
  "recharge",
  "payroll",
  "payslips",
  "erasure",
  "reports",
  "dashboard",
];

/** The same holds for the client's folders. */
const CLIENT_LAYERS = [
  "device",
  "text",
  "api",
  "refusals",
  "session",
  "ui",
  "sync",
  "forms",
  "navigation",
  "imports",
  "features",
  "shell",
];

const NOT_FOR_THE_SERVER = ["**/dev/**", "**/test/**", "@hr/client/**", "@hr/testing/**"];
const NOT_FOR_THE_CLIENT = [
  "**/apps/**",
  "**/test/**",
  "@hr/server/**",
  "@hr/testing/**",
  "node:*",
  "expo",
  "expo-*",
  "@hr/rules/calendar/zones",
];

const ALL_ICONS = {
  name: "lucide-react-native",
  allowTypeImports: true,
  message: "This loads every icon. Import each from lucide-react-native/icons.",
};

function forbidImports(files: string, group: string[]): OxlintOverride {
  return {
    files: [files],
    rules: { "no-restricted-imports": ["error", { paths: [ALL_ICONS], patterns: [{ group }] }] },
  };
}

/** Keeps each of a parent's folders from importing those after it. */
function inOrder(parent: string, folders: string[], alsoForbidden: string[]): OxlintOverride[] {
  return folders.map((folder, position) => {
    const later = folders
      .slice(position + 1)
      .flatMap((name) => [1, 2, 3, 4].map((depth) => `${"../".repeat(depth)}${name}/**`));
    return forbidImports(`${parent}/${folder}/**`, [...alsoForbidden, ...later]);
  });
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
    ...inOrder("apps/server/src/features", FEATURES, NOT_FOR_THE_SERVER),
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
    forbidImports("packages/client/src/**", NOT_FOR_THE_CLIENT),
    ...inOrder("packages/client/src", CLIENT_LAYERS, NOT_FOR_THE_CLIENT),
    ...inOrder("packages/client/src/features", FEATURES, [...NOT_FOR_THE_CLIENT, "**/shell/**"]),
    {
      // This code runs on Hermes, and neither Node nor Chromium would show what that lacks.
      files: ["packages/{rules,client}/src/**", "apps/phone/src/**"],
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
      files: ["**/*.test.*", "**/test/**", "packages/testing/**", "e2e/**", "drills/**"],
      rules: {
        "no-restricted-globals": "off",
        "no-restricted-imports": "off",
        "no-restricted-properties": "off",
        "typescript/require-array-sort-compare": "off",
      },
    },
    {
      files: ["**/*.test.*"],
      plugins: ["jest"],
      rules: {
        "jest/require-to-throw-message": "error",
        "jest/valid-expect": ["error", { maxArgs: 2 }],
        // These know neither a `test` that has fixtures nor a shared step that asserts.
        "jest/expect-expect": "off",
        "jest/no-standalone-expect": "off",
      },
    },
  ],
});
