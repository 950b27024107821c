// Writes the files that follow from the migrations and the GraphQL fields. With --check, fails if any was out of date.
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { createThrowawayDatabase } from "@hr/server/dev/local-database.ts";
import { schema } from "@hr/server/src/schema.ts";
import { exitWithReason } from "@hr/server/src/startup-error.ts";
import { printSchema } from "graphql";

const TABLES = "apps/server/src/database/tables.generated.ts";
const SCHEMA = "schema.graphql";
const CLIENT_TYPES = "packages/client/src/api/schema.generated.d.ts";

function read(path: string): string {
  return existsSync(path) ? readFileSync(path, "utf8") : "";
}

function run(command: string, ...args: string[]): void {
  execFileSync(`node_modules/.bin/${command}`, args, { stdio: ["ignore", "ignore", "inherit"] });
}

const before = new Map([TABLES, SCHEMA, CLIENT_TYPES].map((path) => [path, read(path)]));

const database = await createThrowawayDatabase().catch(exitWithReason);
try {
  const options = ["--dialect=postgres", "--camel-case", "--date-parser=string", '--type-mapping={"int8":"number"}'];
  run("kysely-codegen", ...options, "--include-pattern=public.*", `--url=${database.url}`, `--out-file=${TABLES}`);
} finally {
  await database.drop();
}
writeFileSync(SCHEMA, `${printSchema(schema)}\n`);
run("gql.tada", "generate-output", "--tsconfig", "packages/client/tsconfig.json");

const stale = [...before].filter(([path, text]) => read(path) !== text).map(([path]) => path);
if (process.argv.includes("--check") && stale.length > 0) {
  console.error(`Out of date, and now written again: ${stale.join(", ")}`);
  process.exit(1);
}
