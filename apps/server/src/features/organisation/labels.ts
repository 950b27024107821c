export const NAME = { en: "Name", it: "Nome" };
export const ACTIVE = { en: "Active", it: "In uso" };
export const COUNTRY = { en: "Country", it: "Paese" };
export const TIME_ZONE = { en: "Time zone", it: "Fuso orario" };
export const CUSTOMER = { en: "Customer", it: "Cliente" };
export const CODE = { en: "Code", it: "Codice" };
