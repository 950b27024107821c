import NativeEnvironment from "jest-expo/src/preset/nativeEnvironment.js";

/** The presets replace `fetch` and `WebSocket` with stubs. The test phone hands in Node's real ones. */
export default class PhoneEnvironment extends NativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeNetwork = { fetch, WebSocket };
  }
}
