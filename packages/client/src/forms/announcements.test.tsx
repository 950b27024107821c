import { waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { fill, launch, press } from "../../test/phone-app.tsx";
import { aPhone } from "../../test/test-phone.tsx";

function isSaid(words) {
  const say = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  return waitFor(() => expect(say).toHaveBeenLastCalledWith(expect.stringMatching(words)));
}

test("a screen reader hears which field was refused", async () => {
  await launch(aPhone());

  await press("E-mail me a code");

  await isSaid(/^Work e-mail: ./);
});

test("a screen reader hears a failure that belongs to no field", async () => {
  const phone = aPhone();
  phone.setOnline(false);
  await launch(phone);
  await fill("Work e-mail", "ada@example.com");

  await press("E-mail me a code");

  await isSaid(/offline/);
});
