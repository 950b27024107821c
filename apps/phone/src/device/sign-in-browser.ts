import type { SignInBrowser } from "@hr/client/device/device.ts";
import { ANSWER_ADDRESSES, answerIn } from "@hr/rules/accounts/single-sign-on";
import { openAuthSessionAsync } from "expo-web-browser";
import { Linking } from "react-native";

let hasReadFirstLink = false;

export const signInBrowser: SignInBrowser = {
  async open(url) {
    const result = await openAuthSessionAsync(url, ANSWER_ADDRESSES.mobile);
    return result.type === "success" ? answerIn(result.url) : null;
  },
  // Android may stop the app while the browser is open, and takes any return to the app for a closed browser.
  watchAnswers(onAnswer) {
    function receive(url: string | null | undefined): void {
      const answer = url && answerIn(url);
      if (answer) onAnswer(answer);
    }

    if (!hasReadFirstLink) void Linking.getInitialURL().then(receive);
    hasReadFirstLink = true;
    const links = Linking.addEventListener("url", ({ url }) => receive(url));
    return () => links.remove();
  },
};
