import type { Translated } from "@hr/rules/language";
import { toMajorUnits, type MinorUnits } from "@hr/rules/money/currency";
import { holderForBank } from "@hr/rules/reimbursements/bank-account";
import { writeXml } from "../../../exports/xml.ts";
import type { Payee } from "../due-payments.ts";
import { payeesOf, type RunFacts } from "./run-facts.ts";

// Both schemas fix the order of elements, and so the order of the keys in this file.

const REMITTANCE: Translated = { en: "Expense reimbursement", it: "Rimborso spese" };
const SEPA_SERVICE = { SvcLvl: { Cd: "SEPA" } };
// CBI asks for a purpose on transfers within Italy. Which one banks expect for expenses is not confirmed.
const ORDINARY_PURPOSE = { CtgyPurp: { Cd: "SUPP" } };

function euros(amount: MinorUnits): string {
  return toMajorUnits(amount, "EUR").toFixed(2);
}

/** The same in every download, so that a bank can tell a file that it has already had. */
function messageId({ run }: RunFacts): string {
  return `EXP-${run.number}-${run.id.slice(0, 8).toUpperCase()}`;
}

function groupHeader(facts: RunFacts): object {
  return {
    MsgId: messageId(facts),
    CreDtTm: facts.run.startedAt.toISOString().replace(/\.\d+/, ""),
    NbOfTxs: payeesOf(facts).length,
    CtrlSum: euros(facts.run.total),
  };
}

function debit({ run, settings }: RunFacts): object {
  return {
    PmtTpInf: SEPA_SERVICE,
    ReqdExctnDt: { Dt: run.date },
    Dbtr: { Nm: holderForBank(settings.holder) },
    DbtrAcct: { Id: { IBAN: settings.iban } },
  };
}

function credit({ language, run }: RunFacts, { amount, holder, name, iban }: Payee): object {
  return {
    Amt: { InstdAmt: { "@Ccy": "EUR", "#": euros(amount) } },
    Cdtr: { Nm: holderForBank(holder ?? name) },
    CdtrAcct: { Id: { IBAN: iban } },
    RmtInf: { Ustrd: `${REMITTANCE[language]} ${run.number}` },
  };
}

export function sepaFile(facts: RunFacts): Uint8Array {
  const { holder, bic } = facts.settings;
  const id = messageId(facts);
  const payees = payeesOf(facts);
  return writeXml({
    Document: {
      "@xmlns": "urn:iso:std:iso:20022:tech:xsd:pain.001.001.09",
      CstmrCdtTrfInitn: {
        GrpHdr: { ...groupHeader(facts), InitgPty: { Nm: holderForBank(holder) } },
        PmtInf: {
          PmtInfId: id,
          PmtMtd: "TRF",
          NbOfTxs: payees.length,
          CtrlSum: euros(facts.run.total),
          ...debit(facts),
          DbtrAgt: { FinInstnId: bic ? { BICFI: bic } : { Othr: { Id: "NOTPROVIDED" } } },
          ChrgBr: "SLEV",
          CdtTrfTxInf: payees.map((payee, index) => ({
            PmtId: { EndToEndId: `${id}-${index + 1}` },
            ...credit(facts, payee),
          })),
        },
      },
    },
  });
}

export function cbiFile(facts: RunFacts): Uint8Array {
  const { holder, iban, cuc } = facts.settings;
  const id = messageId(facts);
  const abiCode = iban.slice(5, 10);
  return writeXml({
    CBIPaymentRequest: {
      "@xmlns": "urn:CBI:xsd:CBIPaymentRequest.00.04.01",
      GrpHdr: {
        ...groupHeader(facts),
        InitgPty: { Nm: holderForBank(holder), Id: { OrgId: { Othr: { Id: cuc, Issr: "CBI" } } } },
      },
      PmtInf: {
        PmtInfId: id,
        PmtMtd: "TRF",
        ...debit(facts),
        DbtrAgt: { FinInstnId: { ClrSysMmbId: { MmbId: abiCode } } },
        ChrgBr: "SLEV",
        CdtTrfTxInf: payeesOf(facts).map((payee, index) => ({
          PmtId: { InstrId: index + 1, EndToEndId: `${id}-${index + 1}` },
          PmtTpInf: ORDINARY_PURPOSE,
          ...credit(facts, payee),
        })),
      },
    },
  });
}
