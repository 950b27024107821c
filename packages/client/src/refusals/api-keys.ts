import type { ApiKeysRefusal } from "@hr/rules/api-keys/refusals";
import type { Translated } from "@hr/rules/language";

export const apiKeysRefusals: Record<ApiKeysRefusal, Translated> = {
  API_KEY_EXPIRED: { en: "This API key has expired.", it: "Questa chiave API è scaduta." },
  API_KEY_REVOKED: { en: "This API key has been revoked.", it: "Questa chiave API è stata revocata." },
  API_KEY_NAME_TAKEN: {
    en: "An active key has this name. Choose another name, or revoke that key.",
    it: "Una chiave attiva ha già questo nome. Scegline un altro o revoca quella chiave.",
  },
  TOO_MANY_API_KEYS: {
    en: "At most {{limit}} keys can be active. Revoke one first.",
    it: "Possono essere attive al massimo {{limit}} chiavi. Prima revocane una.",
  },
};
