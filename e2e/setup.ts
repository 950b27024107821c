import { launchServer } from "../apps/server/test/launch-server.ts";
import buildWebApp from "./build-web-app.ts";

export default function setup() {
  buildWebApp();
  return launchServer("--web");
}
