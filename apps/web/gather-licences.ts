// Most licences ask that their text goes with each copy, and bundling strips it. The app's Credits screen links here.
import { execFileSync } from "node:child_process";
import { globSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const LICENCE_FILES = "{LICEN[CS]E,[Ll]icen[cs]e,NOTICE}{,.*,-*}";

const packageFolders = execFileSync("npm", ["ls", "--omit=dev", "--all", "--parseable"], {
  cwd: "../..",
  encoding: "utf8",
})
  .split("\n")
  .filter((folder) => folder.includes("node_modules/") && !folder.includes("/@hr/"));

function noticeOf(folder: string): string {
  const { name, version, license } = JSON.parse(readFileSync(join(folder, "package.json"), "utf8"));
  const texts = globSync(LICENCE_FILES, { cwd: folder }).map((file) => readFileSync(join(folder, file), "utf8"));
  return [`${name} ${version} (${license})`, ...texts].join("\n\n");
}

writeFileSync(
  "dist/licences.txt",
  packageFolders
    .map(noticeOf)
    .toSorted()
    .join(`\n${"=".repeat(72)}\n`),
);
