import { isSameMerchant } from "./merchant.ts";
import { plainCapitals, type Transcript } from "./transcript.ts";

const NAMES_THE_BUYER =
  /^\W*(SPETT|(DATI (DEL )?)?(CLIENTE|DESTINATARIO|INTESTATARIO|CESSIONARIO)\b|BILL(ED)? TO|(CUSTOMER|GUEST|KUNDE)\W*(:|$)|RECHNUNGS(EMPF|ADR|ANSCHR))/;
const VAT_LABEL = /IVA\b|\bVAT\b|\bUST/;

/** A label, a name, an address and a VAT number. */
const MAX_BUYER_LINES = 6;

/** An invoice names the buyer too, whose name and VAT number must not be taken for the seller's. */
export function withoutBuyer(transcript: Transcript, buyerName?: string): Transcript {
  let linesToSkip = 0;
  return transcript.filter(({ text }) => {
    const words = plainCapitals(text);
    if (NAMES_THE_BUYER.test(words) || (buyerName && isSameMerchant(buyerName, text))) linesToSkip = MAX_BUYER_LINES;
    if (linesToSkip === 0) return true;
    linesToSkip = VAT_LABEL.test(words) ? 0 : linesToSkip - 1;
    return false;
  });
}
