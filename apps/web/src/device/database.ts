// This uses IndexedDB directly, because the `idb` library does not recognise objects that come from a frame.
import { Refusal } from "@hr/rules/refusals/refusal";

const STORE_NAMES = ["records", "files"] as const;
type StoreName = (typeof STORE_NAMES)[number];

type Operation<Result> = (store: IDBObjectStore) => IDBRequest<Result>;

/** It has no window until `reloadFrame` puts it in the page. */
const frame = Object.assign(document.createElement("iframe"), { hidden: true });

function reloadFrame(): Promise<unknown> {
  return new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });
}

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = (frame.contentWindow ?? window).indexedDB.open("hr-timesheet-expense", 1);
    request.addEventListener("upgradeneeded", () => {
      for (const name of STORE_NAMES) request.result.createObjectStore(name);
    });
    request.addEventListener("success", () => resolve(request.result));
    request.addEventListener("error", () => reject(request.error));
  });
}

async function connect(): Promise<IDBDatabase> {
  try {
    return await openDatabase();
  } catch {
    // Once WebKit's storage process has ended, only a new document can open the database. An empty frame is one.
    await reloadFrame();
    return openDatabase();
  }
}

let connection = connect();

/**
 * A browser can cut the connection at any time, even during a transaction, and each reports that in its own way.
 * So after any failure the work runs once more on a new connection, and must be safe to repeat.
 */
async function withConnection<Result>(work: (db: IDBDatabase) => Promise<Result>): Promise<Result> {
  const used = connection;
  try {
    return await work(await used);
  } catch {
    // Other work that failed at the same moment may have replaced it already.
    if (connection === used) {
      void Promise.allSettled([used.then((db) => db.close())]);
      connection = connect();
    }
    return work(await connection);
  }
}

function transact<Result>(name: StoreName, mode: IDBTransactionMode, operation: Operation<Result>): Promise<Result> {
  return withConnection((db) => {
    // By default a browser reports success before the value is on disk.
    const transaction = db.transaction(name, mode, { durability: "strict" });
    const request = operation(transaction.objectStore(name));
    return new Promise((resolve, reject) => {
      transaction.addEventListener("complete", () => resolve(request.result));
      transaction.addEventListener("abort", () => reject(transaction.error));
    });
  });
}

export interface Store<Value> {
  get: (key: string) => Promise<Value | null>;
  has: (key: string) => Promise<boolean>;
  /** Resolves once the value is on disk. */
  set: (key: string, value: Value) => Promise<void>;
  remove: (key: string) => Promise<void>;
  /** In order. */
  keys: (prefix: string) => Promise<string[]>;
}

export function openStore<Value>(name: StoreName): Store<Value> {
  return {
    get: async (key) => (await transact<Value | undefined>(name, "readonly", (store) => store.get(key))) ?? null,
    has: async (key) => (await transact(name, "readonly", (store) => store.count(key))) > 0,
    async set(key, value) {
      try {
        await transact(name, "readwrite", (store) => store.put(value, key));
      } catch (failure) {
        console.error(failure);
        throw new Refusal("BROWSER_STORAGE_FAILED");
      }
    },
    remove: (key) => transact(name, "readwrite", (store) => store.delete(key)),
    async keys(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const keys = await transact(name, "readonly", (store) => store.getAllKeys(range));
      return keys.filter((key) => typeof key === "string");
    },
  };
}
