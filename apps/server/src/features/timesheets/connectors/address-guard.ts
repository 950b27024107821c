import { lookup } from "node:dns";
import { isIP, type LookupFunction } from "node:net";
import { Refusal } from "@hr/rules/refusals/refusal";
import ipaddr from "ipaddr.js";
import { buildConnector } from "undici";

// Link-local addresses are not among these: cloud hosts serve their credentials there.
const PRIVATE_RANGES = new Set(["private", "loopback", "uniqueLocal", "carrierGradeNat"]);
const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3");

export function isAllowedAddress(address: string, allowPrivateNetworks: boolean): boolean {
  const ip = ipaddr.process(address);
  if (PRIVATE_RANGES.has(ip.range())) return allowPrivateNetworks;
  return ip.range() === "unicast" && (ip.kind() === "ipv4" || ip.match(GLOBAL_IPV6));
}

/** Checks the very addresses that each socket connects to, so a name cannot point elsewhere after a check. */
export function guardedConnector(allowPrivateNetworks: boolean): buildConnector.connector {
  const isRefused = (address: string): boolean => !isAllowedAddress(address, allowPrivateNetworks);
  const refusal = (): Refusal => new Refusal("TRACKER_ADDRESS_PRIVATE", { field: "address" });

  const guardedLookup: LookupFunction = (hostname, options, callback) => {
    lookup(hostname, { ...options, all: true }, (error, found) => {
      if (error) callback(error, []);
      else callback(found.some(({ address }) => isRefused(address)) ? refusal() : null, found);
    });
  };
  // With `autoSelectFamily`, Node asks the lookup for a list.
  const connect = buildConnector({ lookup: guardedLookup, autoSelectFamily: true });

  return (options, callback) => {
    // An address in figures is never looked up.
    if (isIP(options.hostname) && isRefused(options.hostname)) callback(refusal(), null);
    else connect(options, callback);
  };
}
