import { launchServer } from "@hr/testing/launch-server";

export default async function startServer() {
  // Not the company's zone, so that a date that passes through the phone's shows.
  process.env.TZ = "Asia/Kolkata";
  globalThis.stopServer = await launchServer();
}
