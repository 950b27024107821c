export const ROLES = ["employee", "manager", "hr", "payroll"] as const;
export type Role = (typeof ROLES)[number];

/** Managers and HR clock, claim and take leave like anyone else. Payroll consultants do not. */
export const EMPLOYEE_ROLES: readonly Role[] = ["employee", "manager", "hr"];
export const MANAGING_ROLES: readonly Role[] = ["manager", "hr"];
export const HR_ROLES: readonly Role[] = ["hr"];
export const PAYROLL_ROLES: readonly Role[] = ["hr", "payroll"];
