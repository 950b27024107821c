import type { SignInBrowser } from "@hr/client/device/device.ts";
import { answerIn } from "@hr/rules/accounts/single-sign-on";

const LEFT_FROM = "left-for-sign-in";

// The answer leaves the address bar as this file loads, and the address that the person first asked for comes back.
let answer = answerIn(location.pathname + location.hash);
if (answer !== null) history.replaceState(null, "", sessionStorage.getItem(LEFT_FROM) ?? "/");

export const signInBrowser: SignInBrowser = {
  async open(url) {
    sessionStorage.setItem(LEFT_FROM, location.href);
    location.assign(url);
    return null;
  },
  watchAnswers(onAnswer) {
    if (answer !== null) onAnswer(answer);
    answer = null;
    return () => {};
  },
};
