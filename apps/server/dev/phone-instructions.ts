import type { NetworkInterfaceInfo } from "node:os";
import { renderUnicodeCompact } from "uqr";

type Networks = NodeJS.Dict<Pick<NetworkInterfaceInfo, "address" | "family" | "internal">[]>;

/** What to open in Expo Go. Every address is listed, since only the developer knows which network the phone is on. */
export function phoneInstructions(networks: Networks, metroPort: number): string {
  const links = Object.values(networks)
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => `exp://${address}:${metroPort}`);
  const [firstLink] = links;
  if (!firstLink) return "This computer is on no network, so a phone cannot reach it.";

  const qrCode = renderUnicodeCompact(firstLink, { border: 2 });
  return `${links.join(" or ")}, in Expo Go on the same network\n\n${qrCode}`;
}
