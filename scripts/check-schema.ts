// Phones are updated later than the server, so the released API must keep working.
import { readFileSync } from "node:fs";
import { unnamedBreakingChanges } from "./breaking-changes.ts";

const changes = unnamedBreakingChanges({
  released: readFileSync("released-schema.graphql", "utf8"),
  current: readFileSync("schema.graphql", "utf8"),
  changelog: readFileSync("CHANGELOG.md", "utf8"),
});

if (changes.length > 0) {
  console.error("These changes break the released API. Undo each, or quote it in CHANGELOG.md and say what to do:");
  for (const change of changes) console.error(`- ${change}`);
  process.exit(1);
}
