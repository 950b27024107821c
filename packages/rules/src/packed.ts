/**
 * A value as the JSON text in which the database sends it. Many thousands of objects take longer to parse and hand to a
 * worker thread than to count, and would hold up other requests meanwhile. So the thread gets the text.
 */
export type Packed<Value> = string & { readonly holds?: Value };

export const unpack: <Value>(packed: Packed<Value>) => Value = JSON.parse;
