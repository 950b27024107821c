import { randomUUID } from "node:crypto";
import { answerIn } from "@hr/rules/accounts/single-sign-on";
import { memoryStore } from "@hr/testing/memory-store";
import { visitProvider } from "@hr/testing/single-sign-on";
import { useEffect } from "react";
import { TextInput } from "react-native";
import { namedLocks } from "../src/named-locks.ts";
import { memoryNotifications } from "./memory-notifications.ts";

function MomentInput({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** A phone whose storage is memory and whose network is real. What it holds outlives the app that is opened on it. */
export function aPhone({ languageTag = "en-GB", serverUrl = process.env.TEST_SERVER_URL } = {}) {
  const { fetch: realFetch, WebSocket } = globalThis.nodeNetwork;
  const watchers = new Set();
  const keptBytes = new Map();
  let online = true;

  async function request(url, init) {
    if (!online || !phone.reachesServer) throw new TypeError("Network request failed");

    const response = await realFetch(String(url), init);
    phone.operations.push(...(String(init?.body).match(/(?<="operationName":")\w+/) ?? []));
    if (!phone.losesReplyTo || !init?.body?.includes(phone.losesReplyTo + "(")) return response;
    phone.losesReplyTo = null;
    throw new TypeError("Network request failed");
  }

  async function keepChosenFiles() {
    return phone.chosenFiles.splice(0).map(({ name, mediaType, bytes }) => {
      const key = randomUUID();
      keptBytes.set(key, bytes);
      return { key, name, mediaType, bytes: bytes.length };
    });
  }

  function QrScanner({ onUnavailable }) {
    useEffect(() => (phone.cameraDenied ? onUnavailable() : undefined), [onUnavailable]);
    return null;
  }

  const phone = {
    reachesServer: true,
    /** The next reply to this mutation does not arrive. */
    losesReplyTo: null,
    /** The names of the operations that the server has answered. */
    operations: [],
    cameraDenied: false,
    /** What the camera or a picker gives next, each as `{ name, mediaType, bytes }`. */
    chosenFiles: [],
    /** What went to the share sheet, each as `{ name, bytes }`. */
    sharedFiles: [],
    copiedText: null,
    /** Who signs in at the identity provider's page, as claims. */
    workAccount: null,
    setOnline(value) {
      online = value;
      for (const watcher of watchers) watcher(value);
    },
    device: {
      installation: {
        client: "mobile",
        deviceName: async () => "Test phone",
        release: "test",
        serverUrl,
        linkPrefixes: ["hrtimesheet://"],
      },
      network: { fetch: request, WebSocket },
      connectivity: {
        watch(onChange) {
          watchers.add(onChange);
          onChange(online);
          return () => watchers.delete(onChange);
        },
      },
      secrets: memoryStore(),
      storage: memoryStore(),
      withLock: namedLocks(),
      files: {
        pick: keepChosenFiles,
        has: async ({ key }) => keptBytes.has(key),
        uriOf: async ({ key }) => `file:///${key}`,
        upload: ({ key }, url) =>
          request(url, {
            method: "PUT",
            headers: { "content-type": "application/octet-stream" },
            body: keptBytes.get(key),
          }),
        remove: async ({ key }) => void keptBytes.delete(key),
        keys: async () => [...keptBytes.keys()],
      },
      photos: {
        take: async () => (phone.cameraDenied ? "denied" : keepChosenFiles()),
        pick: keepChosenFiles,
        recover: async () => [],
      },
      drops: null,
      sharing: {
        async offerFile(url, name) {
          phone.sharedFiles.push({ name, bytes: Buffer.from(await (await request(url)).arrayBuffer()) });
        },
        offerText: async (text, name) => void phone.sharedFiles.push({ name, bytes: Buffer.from(text) }),
        copyText: async (text) => void (phone.copiedText = text),
        eraseCopies: async () => void phone.sharedFiles.splice(0),
      },
      signInBrowser: {
        open: async (url) => answerIn(await visitProvider(url, phone.workAccount, realFetch)),
        watchAnswers: () => () => {},
      },
      notifications: memoryNotifications(),
      systemDialog: null,
      page: null,
      splash: null,
      region: { languageTag, country: "IT", currency: "EUR", timeZone: "Europe/Rome" },
      haptics: { confirm() {} },
      keepAwake: () => () => {},
      newId: randomUUID,
      MomentInput,
      QrScanner,
    },
  };
  return phone;
}
