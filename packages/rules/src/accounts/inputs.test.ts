import { expect, test } from "vitest";
import { codeSignInInput } from "./inputs.ts";

test("a sign-in code may be typed with spaces", () => {
  expect(codeSignInInput.parse({ email: "ada@example.com", code: " 123 456" }).code).toBe("123456");
});
