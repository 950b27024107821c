import { launchServer } from "@hr/testing/launch-server";
import buildWebApp from "./build-web-app.ts";

export default function setup() {
  buildWebApp();
  return launchServer("--web");
}
