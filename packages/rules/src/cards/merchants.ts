import { foldWord } from "../imports/cells.ts";
import { foldText } from "../search.ts";

export type MerchantLikeness = "same" | "unknown" | "different";

const wordSet = (words: string): Set<string> => new Set(words.split(" "));

/** Payment services, legal forms and small words, which tell no shop from another. */
const FILLERS = wordSet(
  "sumup paypal zettle izettle stripe satispay mypos pos pagamento payment purchase acquisto carta card presso www com " +
    "srl srls spa snc sas gmbh ltd llc inc the and del dei della delle degli dal dalla alla der die das zum zur",
);

const TRADES = wordSet(
  "hotel albergo bar cafe caffe ristorante restaurant trattoria osteria pizzeria gasthaus taxi radiotaxi parking " +
    "parcheggio garage farmacia ferramenta",
);

/** Shorter beginnings, such as `san`, are shared by too many names. */
const SHORTEST_PREFIX = 5;

function wordsOf(name: string): string[] {
  const words = foldText(name).match(/[^\s!-@[-`{-~]{3,}/g) ?? [];
  return words.filter((word) => !FILLERS.has(word));
}

/** A statement cuts names short, and runs their words together. */
function isSameWord(one: string, other: string): boolean {
  if (Math.min(one.length, other.length) < SHORTEST_PREFIX) return one === other;
  return one.startsWith(other) || other.startsWith(one);
}

/** A statement writes `SUMUP *TRATTORIA ESEMP MILANO`. Only its first telling word counts, since a town may follow. */
export function compareMerchants(onStatement: string, entered: string): MerchantLikeness {
  if (entered !== "" && foldWord(onStatement) === foldWord(entered)) return "same";

  const [billed, typed] = [wordsOf(onStatement), wordsOf(entered)];
  const [billedTrade, typedTrade] = [billed, typed].map((words) => words.find((word) => TRADES.has(word)));
  const isOtherTrade = billedTrade !== undefined && typedTrade !== undefined && billedTrade !== typedTrade;

  const name = billed.find((word) => !TRADES.has(word));
  const typedNames = typed.filter((word) => !TRADES.has(word));
  if (name === undefined || typedNames.length === 0) return isOtherTrade ? "different" : "unknown";
  if (!typedNames.some((word) => isSameWord(word, name))) return "different";
  return isOtherTrade ? "unknown" : "same";
}
