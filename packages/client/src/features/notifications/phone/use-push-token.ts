import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useApi } from "../../../api/api-context.ts";
import { graphql } from "../../../api/graphql.ts";
import { useOnline } from "../../../api/use-online.ts";
import { useDevice } from "../../../device/device-context.ts";

const REGISTER_PUSH_TOKEN = graphql(`
  mutation RegisterPushToken($token: String!) {
    registerPushToken(token: $token)
  }
`);

/** Gives the server this phone's token on each return to the app, which also makes good an attempt that failed. */
export function usePushToken(allowed: boolean): void {
  const api = useApi();
  const online = useOnline();
  const { notifications } = useDevice();

  useEffect(() => {
    async function register(): Promise<void> {
      const token = await notifications?.pushToken();
      if (token) await api.request(REGISTER_PUSH_TOKEN, { token });
    }

    function registerIfFocused(isFocused: boolean): void {
      if (isFocused && allowed && online) register().catch((failure) => console.warn("Push is not set up.", failure));
    }

    registerIfFocused(true);
    return focusManager.subscribe(registerIfFocused);
  }, [api, notifications, allowed, online]);
}
