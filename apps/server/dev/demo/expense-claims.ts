import type { ExpenseInput, Journey } from "@hr/rules/expenses/expense";
import type { ExpenseStatus } from "@hr/rules/expenses/lifecycle";

export interface DemoLine extends Partial<ExpenseInput> {
  /** Counted in days from today. */
  day: number;
  category: string;
}

export interface DemoClaim {
  person: string;
  /** The destination of the trip that the lines are for. Otherwise they go to the project, if one is named. */
  trip?: string;
  projectCode?: string;
  lines: DemoLine[];
  /** Without one, the lines stay loose drafts. */
  report?: { title: string; status: ExpenseStatus; rejection?: string };
  /** HR's correction to the first line. */
  amendment?: { amount: number; reason: string };
}

function drive(day: number, from: string, to: string, km: number): DemoLine {
  const journey: Journey = { from, to, km, vehicle: "Car", roundTrip: true };
  return { day, category: "Mileage", journey };
}

function buy(day: number, category: string, merchant: string, amount: number, more?: Partial<ExpenseInput>): DemoLine {
  return { day, category, merchant, amount, vat: Math.round(amount / 11), ...more };
}

const RECHARGED = { rechargeable: true };
const ON_CARD = { paidBy: "companyCard" } as const;

/** The first payment run pays these. */
export const PAID_CLAIMS: DemoClaim[] = [
  {
    person: "Giulia Rossi",
    projectCode: "ALP-02",
    lines: [
      { ...drive(-27, "Milano", "Bergamo", 52), ...RECHARGED },
      buy(-27, "Parking and tolls", "Parcheggio Centro", 6_50, RECHARGED),
    ],
    report: { title: "Service call in Bergamo", status: "approved" },
  },
  {
    person: "Federico Bruno",
    projectCode: "ALP-02",
    lines: [buy(-26, "Trains and flights", "Ferrovie Veloci", 74_00, RECHARGED)],
    report: { title: "Spare parts to Bergamo", status: "approved" },
  },
];

export const CLAIMS: DemoClaim[] = [
  {
    person: "Giulia Rossi",
    trip: "Roma",
    lines: [
      buy(-23, "Taxi", "Radiotaxi Capitale", 38_50, RECHARGED),
      buy(-23, "Trains and flights", "Ferrovie Veloci", 159_80, RECHARGED),
    ],
    report: { title: "Kick-off in Roma", status: "approved" },
    amendment: { amount: 35_50, reason: "The tip is not refunded." },
  },
  {
    person: "Giulia Rossi",
    projectCode: "INT-01",
    lines: [buy(-6, "Other", "Robotics Press", 89_00, { currency: "USD", vat: null, rateOverride: "0.935" })],
    report: { title: "Safety standards handbook", status: "submitted" },
  },
  {
    person: "Giulia Rossi",
    trip: "Bolzano",
    lines: [
      { ...drive(-3, "Milano", "Bolzano", 278), ...RECHARGED },
      buy(-3, "Parking and tolls", "Autostrada del Nord", 43_60, RECHARGED),
      buy(-2, "Other", "Ferramenta Gruber", 96_40, RECHARGED),
      buy(-2, "Meals", "Osteria dei Portici", 128_00, { note: "Dinner with the customer's two site engineers." }),
      buy(-1, "Meals", "Bar Stazione", 14_50, { paymentMethod: "cash" }),
      buy(-1, "Meals", "Forno Walther", 8_20),
    ],
  },
  {
    person: "Luca Ferrari",
    trip: "München",
    lines: [
      buy(-2, "Trains and flights", "Alpen Air", 342_00, RECHARGED),
      buy(-2, "Taxi", "Isar Taxi", 86_00, { ...RECHARGED, note: "The airport train was not running." }),
      buy(-1, "Meals", "Gasthaus Zur Post", 34_80, {
        vat: 3_06,
        vatLines: [
          { rate: 7, amount: 1_73 },
          { rate: 19, amount: 1_33 },
        ],
        vatCountry: "DE",
        documentKind: "receipt",
      }),
    ],
  },
  {
    person: "Luca Ferrari",
    projectCode: "ALP-02",
    lines: [
      drive(-9, "Milano", "Brescia", 96),
      buy(-9, "Meals", "Trattoria Loggia", 22_00),
      drive(-8, "Milano", "Lodi", 38),
    ],
    report: { title: "Maintenance visits", status: "submitted" },
  },
  {
    person: "Sara Colombo",
    projectCode: "MOL-01",
    lines: [
      buy(-5, "Meals", "Ristorante del Ponte", 96_00, { note: "Lunch with the supplier's quality manager." }),
      buy(-5, "Trains and flights", "Ferrovie Veloci", 68_00, { ...RECHARGED, paidBy: "prepaid" }),
      buy(-5, "Taxi", "Taxi Sabaudo", 18_40, RECHARGED),
    ],
    report: { title: "Design review in Torino", status: "submitted" },
  },
  {
    person: "Amina El Idrissi",
    lines: [buy(-12, "Other", "Elettronica Navigli", 74_90)],
    report: { title: "Headset", status: "rejected", rejection: "Please order equipment through the office." },
  },
  {
    person: "Marco Bianchi",
    projectCode: "ALP-01",
    lines: [drive(-15, "Milano", "Verona", 162), buy(-15, "Meals", "Osteria Arena", 41_00, RECHARGED)],
    report: { title: "Steering meeting in Verona", status: "approved" },
  },
  {
    person: "Davide Esposito",
    projectCode: "TEV-01",
    lines: [
      { ...drive(-18, "Roma", "Ostia", 31), ...RECHARGED },
      buy(-17, "Taxi", "Radiotaxi Capitale", 27_00, RECHARGED),
    ],
    report: { title: "Station surveys", status: "approved" },
  },
  {
    person: "Giulia Rossi",
    projectCode: "ALP-02",
    lines: [
      buy(-13, "Lodging", "Hotel Lago", 184_00, { ...ON_CARD, currency: "CHF", vat: null, rateOverride: "1.06" }),
      buy(-12, "Meals", "Osteria del Confine", 37_00, ON_CARD),
    ],
    report: { title: "Supplier visit in Lugano", status: "approved" },
  },
  {
    person: "Marco Bianchi",
    lines: [buy(-10, "Meals", "Ristorante Darsena", 44_00)],
    report: { title: "Lunch with a candidate", status: "approved" },
  },
  {
    person: "Hannah Weiß",
    lines: [buy(-4, "Other", "Gulf Standards Shop", 180_00, { currency: "AED", vat: null })],
  },
  {
    person: "Elena Conti",
    lines: [buy(-7, "Trains and flights", "Ferrovie Veloci", 142_00), buy(-7, "Meals", "Caffè Termini", 12_30)],
    report: { title: "Interviews in Roma", status: "draft" },
  },
];
