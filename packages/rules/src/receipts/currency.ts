import { decimalsOf } from "../money/currency.ts";
import { plainCapitals, type Transcript } from "./transcript.ts";
import { countVotes } from "./votes.ts";

const CODES = `EUR USD GBP CHF MYR SGD AUD NZD CAD HKD AED SEK NOK DKK PLN CZK HUF RON INR CNY THB ZAR BRL MXN
  JPY KRW ISK CLP VND KWD BHD OMR JOD TND`.split(/\s+/);

function besideAnAmount(code: string): RegExp {
  const decimals = decimalsOf(code);
  const amount = decimals === 0 ? String.raw`\d[.,]?\d\d` : String.raw`\d[.,] ?\d{${decimals}}`;
  return new RegExp(String.raw`\b${code}\W{0,4}\d*${amount}|${amount} ?${code}\b|\(${code}\)`);
}

/** A bare $ could be any of twenty currencies, so it says nothing. */
const SIGNS: [string, RegExp][] = [
  ...CODES.map((code): [string, RegExp] => [code, besideAnAmount(code)]),
  // Yuan have the same sign, but decimals.
  ["JPY", /TOTAL\W*¥ ?(\d+,)?\d{3}$/],
  ["EUR", /€ ?\d+[.,]\d\d|[.,]\d\d ?€|\bEURO\W+\d|DOCUMENTO COMMERCIALE|TOTALE COMPLESSIVO/],
  ["GBP", /£ ?\d+\.\d\d/],
  ["USD", /US\$|, (A[LZ]|C[AO]|DC|FL|GA|IL|M[ADIN]|N[CJVY]|O[HR]|PA|T[NX]|VA|WA) \d{5}\b/],
  ["MYR", /\bRM ?\d+[.,]|\(RM\)|\bSDN\W+BHD/],
];

export function findCurrency(transcripts: Transcript[]): string | null {
  const lines = transcripts.flat().map(({ text }) => plainCapitals(text));
  const winner = countVotes(
    SIGNS.map(([value, sign]) => ({ value, weight: lines.filter((line) => sign.test(line)).length })),
  );
  return winner && winner.lead > 0 ? winner.value : null;
}
