import { expect, test } from "vitest";
import { phoneInstructions } from "./phone-instructions.ts";

test("a phone is offered the IPv4 address of each network, and not the computer's loopback", () => {
  const text = phoneInstructions(
    {
      lo: [{ address: "127.0.0.1", family: "IPv4", internal: true }],
      wifi: [
        { address: "fe80::1", family: "IPv6", internal: false },
        { address: "192.168.1.20", family: "IPv4", internal: false },
      ],
      vpn: [{ address: "10.8.0.2", family: "IPv4", internal: false }],
    },
    8081,
  );

  expect(text.split("\n")[0]).toBe("exp://192.168.1.20:8081 or exp://10.8.0.2:8081, in Expo Go on the same network");
});

test("a computer with no network says that a phone cannot reach it", () => {
  const text = phoneInstructions({ lo: [{ address: "127.0.0.1", family: "IPv4", internal: true }] }, 8081);

  expect(text).toBe("This computer is on no network, so a phone cannot reach it.");
});
