import { Platform } from "react-native";

/** For whatever scrolls. A tap needs no keyboard closed first, and a browser's arrow keys can reach plain text. */
export const SCROLLING = {
  keyboardShouldPersistTaps: "handled",
  // An iPhone has no key that closes the keyboard.
  keyboardDismissMode: Platform.OS === "ios" ? "on-drag" : "none",
  tabIndex: Platform.OS === "web" ? 0 : undefined,
} as const;
