import { execFileSync } from "node:child_process";
import { globSync, statSync } from "node:fs";

const SOURCES = ["packages/*/src/**", "apps/web/{src,public}/**", "apps/web/*.*", "package-lock.json"];
const TESTS = ["**/*.test.*"];

function isBuildCurrent() {
  const built = statSync("apps/web/dist/index.html.br", { throwIfNoEntry: false });
  return (
    built !== undefined && globSync(SOURCES, { exclude: TESTS }).every((path) => statSync(path).mtimeMs < built.mtimeMs)
  );
}

export default function buildWebApp() {
  if (!isBuildCurrent())
    execFileSync("npm", ["run", "build", "--workspace", "@hr/web"], { stdio: ["ignore", "ignore", "inherit"] });
}
