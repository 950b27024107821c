/** How long the server may work on opening one file. */
export const DECODING_LIMIT_MS = 20_000;
