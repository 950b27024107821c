import "@shopify/flash-list/jestSetup";
import { configure } from "@testing-library/react-native";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// A real server answers whenever it likes, so React cannot expect every update inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

configure({ asyncUtilTimeout: 20_000 });
