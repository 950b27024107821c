export type ReceiptsRefusal = "RECEIPT_UNREADABLE";
