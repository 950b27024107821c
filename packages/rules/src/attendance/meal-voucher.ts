interface VoucherDay {
  workedMinutes: number;
  smartWorking: boolean;
}

export function earnsVoucher({ workedMinutes, smartWorking }: VoucherDay, voucherMinutes: number | null): boolean {
  return voucherMinutes !== null && !smartWorking && workedMinutes >= voucherMinutes;
}
