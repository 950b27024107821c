import type { LinkingOptions, ParamListBase } from "@react-navigation/native";
import { useMemo } from "react";
import { useSession, useViewer, useWaitingLink } from "./session-context.ts";
import { membershipToEnter } from "./waiting-link.ts";

interface LinkSource {
  links: Pick<LinkingOptions<ParamListBase>, "getInitialURL" | "subscribe">;
  /** To be called once the navigator shows its first screen. */
  onReady: () => void;
}

/** Hands a phone's navigator the links that are for this member. A browser's navigator reads its address bar. */
export function useLinkSource(mayOpen: boolean): LinkSource {
  const waiting = useWaitingLink();
  const viewer = useViewer();
  const session = useSession();
  const links = useMemo<LinkSource["links"]>(
    () => ({
      getInitialURL: () => (mayOpen ? waiting.get()?.address : null),
      subscribe: (open) =>
        waiting.subscribe(() => {
          const link = waiting.get();
          if (!mayOpen || !link || membershipToEnter(link, viewer)) return;
          if (session.get().status !== "signedIn") return;
          waiting.clear();
          open(link.address);
        }),
    }),
    [waiting, session, viewer, mayOpen],
  );
  return { links, onReady: () => mayOpen && waiting.clear() };
}
