import { timeoutManager } from "@tanstack/react-query";
import "@shopify/flash-list/jestSetup";
import { configure } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// React Native's stand-ins for its views cannot be measured.
for (const { prototype } of [View, ScrollView]) {
  Object.assign(prototype, { getBoundingClientRect: () => ({ top: 0, bottom: 0 }) });
}

// A real server answers whenever it likes, so React cannot expect every update inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The query cache sets timers of a minute, which would keep Jest waiting after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

// With an empty cache, a screen is compiled while the test waits for it.
configure({ asyncUtilTimeout: 40_000 });
