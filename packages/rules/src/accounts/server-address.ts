import { Refusal } from "../refusals/refusal.ts";

const ADDRESS = /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]{0,251}[a-z\d])?)(:\d{1,5})?(?:[/?#]|$)/;
const LOOPBACK_HOSTS = ["localhost", "127.0.0.1"];

/** The server that someone means by a name such as `hr.example.com`, or by any link into its web app. */
export function readServerAddress(typed: string): string {
  const [, scheme = "https", host, port = ""] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) throw new Refusal("NOT_A_SERVER_ADDRESS", { field: "address" });
  if (scheme === "http" && !LOOPBACK_HOSTS.includes(host)) throw new Refusal("SERVER_NOT_SECURE", { field: "address" });
  return `${scheme}://${host}${port}`;
}
