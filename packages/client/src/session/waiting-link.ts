import { answerIn } from "@hr/rules/accounts/single-sign-on";
import { readLink, type Link } from "@hr/rules/notifications/member-link";
import { Linking } from "react-native";
import type { Device } from "../device/device.ts";
import { observable, type Observable } from "../observable.ts";
import type { Membership, Viewer } from "./viewer.ts";

const JUST_ARRIVED_MS = 30_000;

/** The last link or tapped notification, kept until its member's screens are there to open it. */
export interface WaitingLink extends Observable<Link | null> {
  /** Reads the link that started the app. */
  restore: () => Promise<void>;
  /** Returns the function that stops it. */
  watch: () => () => void;
  clear: () => void;
  /** Makes a link that has only just arrived wait again, because it opened under a session that was over. */
  keepLatest: () => void;
}

export function createWaitingLink({ installation, notifications }: Device): WaitingLink {
  const { get, set, subscribe } = observable<Link | null>(null);
  let latest: { link: Link; at: number } | null = null;

  function receive(url: string | null | undefined): void {
    // The identity provider's answer also arrives as a link, but names no screen.
    if (!url || answerIn(url) !== null) return;
    latest = { link: readLink(url), at: Date.now() };
    set(latest.link);
  }

  return {
    get,
    subscribe,
    clear: () => set(null),
    keepLatest() {
      if (latest && Date.now() - latest.at < JUST_ARRIVED_MS) set(latest.link);
    },
    async restore() {
      const url = await Linking.getInitialURL();
      // Android repeats an old link when it brings a stopped app back, so a tapped notification comes first.
      if (get() === null) receive(url);
    },
    watch() {
      const links = Linking.addEventListener("url", ({ url }) => receive(url));
      const stopTaps = notifications?.watchTaps((path) => receive(`${installation.linkPrefixes[0]}${path.slice(1)}`));
      return () => {
        links.remove();
        stopTaps?.();
      };
    },
  };
}

/** The organisation to enter before a link can be opened, if it is not the one that is shown. */
export function membershipToEnter(link: Link | null, viewer: Viewer): Membership | undefined {
  if (link?.memberId === viewer.workplace?.member.id) return undefined;
  return viewer.memberships.find(({ memberId }) => memberId === link?.memberId);
}
