import { randomUUID } from "node:crypto";
import {
  ADD_DELIVERY,
  DELETE_DELIVERY,
  EXPORT_FOR_PRINT,
  EXPORT_PAGE,
  FEBRUARY_PAYSLIPS,
  GIVE_PAGE,
  INSPECT_DOCUMENT,
  OPEN_OWN_DOCUMENT,
  OTHER_CODE,
  ownDocuments,
  payslipsSaying,
  PUBLISH_DELIVERY,
  SPLIT_AGAIN,
  SWITCH_CONSULTANT,
  WITHDRAW_DELIVERY,
  WITHDRAW_DOCUMENT,
} from "@hr/testing/payslips";
import { invite } from "@hr/testing/people";
import { aDraft, aPublished, EMMA_PAGE } from "../../payslips.ts";
import { ANY_HR, ANY_MEMBER, only } from "../answers.ts";

// In these the consultant may deliver, and is still refused what HR has uploaded.
async function draft(company, server) {
  await company.hr.send(SWITCH_CONSULTANT);
  return {
    id: await aDraft(server, company, { pages: [EMMA_PAGE, "Summary"] }),
    page: 2,
    memberId: company.employee.id,
  };
}

async function published(company, server) {
  await company.hr.send(SWITCH_CONSULTANT);
  await invite(company.hr, { codiceFiscale: OTHER_CODE });
  return { id: await aPublished(server, company, { pages: [EMMA_PAGE, OTHER_CODE] }) };
}

async function ownersDocument(company, server) {
  await published(company, server);
  return (await ownDocuments(company.employee))[0];
}

export const operations = {
  deliveries: { answers: ANY_HR, document: "{ deliveries { items { id } } }" },
  deliveryRecipients: { answers: ANY_HR, document: "{ deliveryRecipients { items { id } } }" },
  consultantDelivers: { answers: ANY_HR, document: "{ consultantDelivers }" },
  switchConsultantDelivery: { answers: ANY_HR, document: SWITCH_CONSULTANT },
  addDelivery: {
    answers: ANY_HR,
    document: ADD_DELIVERY,
    variables: async (_, caller) => ({
      uploadId: await caller.upload(await payslipsSaying(EMMA_PAGE)).catch(() => randomUUID()),
      input: FEBRUARY_PAYSLIPS,
    }),
  },

  delivery: { answers: only("hr"), document: "query ($id: Id!) { delivery(id: $id) { id } }", arrange: draft },
  deliveryLines: {
    answers: only("hr"),
    document: "query ($id: Id!) { deliveryLines(id: $id, view: recipients) { items { state } } }",
    arrange: draft,
  },
  splitDeliveryAgain: { answers: only("hr"), document: SPLIT_AGAIN, arrange: draft },
  giveDeliveryPage: { answers: only("hr"), document: GIVE_PAGE, arrange: draft },
  exportDeliveryPage: { answers: only("hr"), document: EXPORT_PAGE, arrange: draft },
  publishDelivery: { answers: only("hr"), document: PUBLISH_DELIVERY, arrange: draft },
  deleteDelivery: { answers: only("hr"), document: DELETE_DELIVERY, arrange: draft },
  exportDeliveryForPrint: { answers: only("hr"), document: EXPORT_FOR_PRINT, arrange: published },
  withdrawDelivery: { answers: only("hr"), document: WITHDRAW_DELIVERY, arrange: published },
  inspectPersonalDocument: { answers: only("hr"), document: INSPECT_DOCUMENT, arrange: ownersDocument },
  withdrawPersonalDocument: { answers: only("hr"), document: WITHDRAW_DOCUMENT, arrange: ownersDocument },

  ownDocuments: { answers: ANY_MEMBER, document: "{ ownDocuments { items { id } } }" },
  openOwnDocument: { answers: only("owner"), document: OPEN_OWN_DOCUMENT, arrange: ownersDocument },
};
