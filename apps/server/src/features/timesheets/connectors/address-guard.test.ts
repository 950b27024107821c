import { expect, test } from "vitest";
import { isAllowedAddress } from "./address-guard.ts";

const PRIVATE = [
  "127.0.0.1",
  "10.1.2.3",
  "172.16.0.1",
  "192.168.1.1",
  "100.64.0.1",
  "::1",
  "fd00::1",
  "::ffff:10.0.0.1",
];
const SPECIAL = ["0.0.0.0", "169.254.0.1", "224.0.0.1", "::", "fe80::1", "::7f00:1", "64:ff9b::a00:1", "2002:a00:1::"];

test.for(["93.184.216.34", "172.32.0.1", "2606:2800:220:1::1"])("the public address %s is allowed", (address) => {
  expect(isAllowedAddress(address, false)).toBe(true);
});

test.for(PRIVATE)("the private address %s is refused", (address) => {
  expect(isAllowedAddress(address, false)).toBe(false);
});

test.for(PRIVATE)("the operator can allow %s", (address) => {
  expect(isAllowedAddress(address, true)).toBe(true);
});

test.for(SPECIAL)("%s is refused even where private networks are allowed", (address) => {
  expect(isAllowedAddress(address, true)).toBe(false);
});
