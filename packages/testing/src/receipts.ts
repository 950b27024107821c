export const ATTACH_RECEIPT = `mutation ($write: WriteInput!, $expenseId: Id!, $uploadId: Id!) {
  attachReceipt(write: $write, expenseId: $expenseId, uploadId: $uploadId)
}`;
export const REMOVE_RECEIPT = `mutation ($write: WriteInput!, $expenseId: Id!, $id: Id!) {
  removeReceipt(write: $write, expenseId: $expenseId, id: $id)
}`;
export const RECEIPT_PAGE =
  "query ($id: Id!, $number: Int! = 1) { receiptPage(id: $id, number: $number) { dataUri pageCount } }";
export const RECEIPT_LINK = "query ($id: Id!) { receiptLink(id: $id) }";

/** A grey PNG of 6 × 8 pixels. */
export const PHOTO = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAYAAAAICAIAAABVpBlvAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAD0lEQVQImWM4gwEYBoMQABOWcsE7KtVQAAAAAElFTkSuQmCC",
  "base64",
);

/** A grey PNG of 8 × 6 pixels, which the test server reads as a lunch of €23.50. */
export const LUNCH_PHOTO = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGCAIAAABxZ0isAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAD0lEQVQImWM4gwMwDKQEAKDFcsFkVg8cAAAAAElFTkSuQmCC",
  "base64",
);

/** Attaches a file to a draft. Gives the receipt's id. */
export async function aReceipt(user, expense, bytes = PHOTO) {
  return user.send(ATTACH_RECEIPT, {
    write: user.newWrite(),
    expenseId: expense.id,
    uploadId: await user.upload(bytes),
  });
}
