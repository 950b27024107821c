import type { Client } from "@hr/rules/accounts/inputs";
import type { Language } from "@hr/rules/language";
import type { ComponentType } from "react";
import type { WithLock } from "../named-locks.ts";

export interface Installation {
  client: Client;
  /** As its owner would call it in a list of signed-in devices. */
  deviceName: () => Promise<string>;
  /** Changes with every build. Loaded data of another release is dropped. */
  release: string;
  serverUrl: string;
  linkPrefixes: string[];
}

export interface Network {
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
}

export interface Connectivity {
  /** Calls back with the current state, then at each change. Returns the function that stops it. */
  watch: (onChange: (online: boolean) => void) => () => void;
}

export interface SecretStore {
  get: (key: string) => Promise<string | null>;
  /** Resolves once the value is on disk. */
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface DurableStore extends SecretStore {
  /** In order. */
  keys: (prefix: string) => Promise<string[]>;
}

/** A file in the app's own durable storage. It is plain data, and can be queued. */
export interface KeptFile {
  /** Relative, because iOS moves the app's folder on an update. */
  key: string;
  name: string;
  mediaType: string;
  bytes: number;
}

export interface Files {
  /** Lets the person choose files, and keeps a copy of each. Empty if they cancel. */
  pick: (options: { mediaTypes: string[]; multiple: boolean }) => Promise<KeptFile[]>;
  /** False once the file has been removed, by the app or by the system. */
  has: (file: KeptFile) => Promise<boolean>;
  /** An address that an image can show. */
  uriOf: (file: KeptFile) => Promise<string>;
  /** Sends the bytes by PUT, and gives the answer's status and headers. */
  upload: (file: KeptFile, url: string, signal: AbortSignal) => Promise<Pick<Response, "status" | "headers">>;
  remove: (file: Pick<KeptFile, "key">) => Promise<void>;
  /** Of every kept file. */
  keys: () => Promise<string[]>;
}

/** Photos come back compressed and kept. Each list is empty if the person cancels. */
export interface Photos {
  take: () => Promise<KeptFile[] | "denied">;
  pick: () => Promise<KeptFile[]>;
  /** Photos taken while the system had stopped the app to make room for the camera. */
  recover: () => Promise<KeptFile[]>;
}

export interface Drops {
  /** Follows files that are dragged onto the window, and keeps those dropped. Returns the function that stops it. */
  watch: (listener: {
    onHover: (hovering: boolean) => void;
    onDrop: (files: Promise<KeptFile[]>) => void;
  }) => () => void;
}

export interface Sharing {
  /** A download in a browser. A phone opens a PDF in its viewer, and anything else in the share sheet. */
  offerFile: (url: string, name: string) => Promise<void>;
  /** The same for a file that the app has written itself. */
  offerText: (text: string, name: string) => Promise<void>;
  /** A phone opens the share sheet, which can copy. Null in a browser that has no clipboard, as over plain HTTP. */
  copyText: ((text: string) => Promise<void>) | null;
  /** Erases the app's own copies of the files that it has offered. */
  eraseCopies: () => Promise<void>;
}

export type Permission = "granted" | "denied" | "unasked";

export interface Reminder {
  at: Date;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface Notifications {
  permission: () => Promise<Permission>;
  /** Puts the system's own question. */
  ask: () => Promise<void>;
  /** Fails offline, and in a build that has no push credentials. */
  pushToken: () => Promise<string>;
  /** Follows taps on notifications, also the one that started the app. Returns the function that stops it. */
  watchTaps: (onTap: (path: string) => void) => () => void;
  /** Replaces all that were scheduled. */
  schedule: (reminders: Reminder[]) => Promise<void>;
  /** Removes what is scheduled and what is showing. */
  clear: () => Promise<void>;
}

export interface Question {
  title: string;
  message: string;
  /** The label of the button that says yes. */
  action: string;
  /** The label of the button that says no, where "Cancel" could be taken for the action. */
  decline?: string;
  destructive?: boolean;
}

export interface SystemDialog {
  confirm: (question: Question, cancelLabel: string) => Promise<boolean>;
}

/** Shows the identity provider's page in the system's browser. An answer is what the provider sends back. */
export interface SignInBrowser {
  /** Null if no answer came this way: the person closed the page, or the web app is leaving for it. */
  open: (url: string) => Promise<string | null>;
  /** Follows answers that come as links, also the one that started the app. Returns the function that stops it. */
  watchAnswers: (onAnswer: (answer: string) => void) => () => void;
}

export interface Region {
  languageTag: string;
  country: string;
  currency: string;
  timeZone: string;
}

export interface Releases {
  /** Calls back when a newer release has been downloaded. Returns the function that stops it. */
  watch: (onReady: () => void) => () => void;
  /** Starts the app again, in the newest release at hand. */
  reload: () => Promise<void>;
}

export interface MomentInputProps {
  mode: "date" | "time";
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`; empty when nothing is chosen. */
  value: string;
  invalid: boolean;
  onChange: (value: string) => void;
}

export interface KeyPress {
  /** As the browser names it, such as `ArrowDown`. With Ctrl or ⌘, as in `Ctrl+Enter`. */
  name: string;
  /** The title of the dialog in front, if one is open. */
  dialog: string | null;
}

export interface QrScannerProps {
  /** Called again and again for as long as a code is in view. */
  onRead: (text: string) => void;
  /** There is no camera, or the app may not use it. */
  onUnavailable: () => void;
}

/** The web page around the app. */
export interface Page {
  releases: Releases;
  /** Ctrl-K, or a Mac's ⌘K. `watch` returns the function that stops it. */
  findKey: { name: string; watch: (onPress: () => void) => () => void };
  hasMouse: boolean;
  /** Follows the keys that are not typing. `onKey` says whether it used one. Returns the function that stops it. */
  watchKeyPresses: (onKey: (key: KeyPress) => boolean) => () => void;
  /** Tells screen readers which voice to use. */
  setLanguage: (language: Language) => void;
  /** Has the browser ask before the tab is closed or reloaded. Returns the function that stops it. */
  askBeforeClosing: () => () => void;
  /** So that whoever signs in next starts at their own first screen. */
  forgetAddress: () => void;
}

/** All that differs between a phone and a browser. */
export interface Device {
  installation: Installation;
  network: Network;
  connectivity: Connectivity;
  secrets: SecretStore;
  storage: DurableStore;
  /** Runs the work of one name one piece at a time, across all tabs and background tasks. */
  withLock: WithLock;
  files: Files;
  photos: Photos;
  /** Null where files cannot be dragged. */
  drops: Drops | null;
  sharing: Sharing;
  signInBrowser: SignInBrowser;
  /** Null in a browser. */
  notifications: Notifications | null;
  /** Null where the app draws its own. */
  systemDialog: SystemDialog | null;
  splash: { hide: () => void } | null;
  /** Null on a phone. */
  page: Page | null;
  region: Region;
  haptics: { confirm: () => void };
  /** Keeps the screen on. Returns the function that stops it. */
  keepAwake: () => () => void;
  newId: () => string;
  MomentInput: ComponentType<MomentInputProps>;
  /** Fills its parent with what the front camera sees. It keeps no picture. */
  QrScanner: ComponentType<QrScannerProps>;
}
