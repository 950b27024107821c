import { expect, test } from "vitest";
import { readServerAddress } from "./server-address.ts";

test.for([
  [" HR.Example.com ", "https://hr.example.com"],
  ["hr.example.com:8443", "https://hr.example.com:8443"],
  ["https://hr.example.com/leave?year=2027", "https://hr.example.com"],
  ["http://localhost:4000", "http://localhost:4000"],
])("%s means %s", ([typed, address]) => {
  expect(readServerAddress(typed)).toBe(address);
});

test.for([
  ["", "NOT_A_SERVER_ADDRESS"],
  ["emma@example.com", "NOT_A_SERVER_ADDRESS"],
  ["ftp://hr.example.com", "NOT_A_SERVER_ADDRESS"],
  ["http://hr.example.com", "SERVER_NOT_SECURE"],
])("'%s' is refused as %s", ([typed, code]) => {
  expect(() => readServerAddress(typed)).toThrow(expect.objectContaining({ code }));
});
