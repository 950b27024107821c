const NAMES = "Niccolò Giulia Luca Sara Matteo Chiara Davide Irene Noemi Paolo Elena Łucja".split(" ");
const SURNAMES = ["Rossi", "D'Angelo", "De Luca", "Cantù", "Bianchi", "Gallo", "Riva", "Sala", "Conti", "Żak"];

/** The rows of a list of 120 people in ten teams, each led by its Niccolò, under Italian headings. */
export function staffRows(domain = "example.com") {
  const people = SURNAMES.flatMap((surname, team) =>
    NAMES.map((name, place) => {
      const number = team * NAMES.length + place + 1;
      return [
        String(number).padStart(5, "0"),
        surname,
        name,
        `person${number}@${domain}`,
        place === 0 ? "Responsabile" : "Dipendente",
        place === 0 ? "" : `${surname} ${NAMES[0]}`,
        team % 2 === 0 ? "Milan" : "Turin",
        `${String(place * 2 + 1).padStart(2, "0")}/03/2021`,
      ];
    }),
  );
  return [["Matricola", "Cognome", "Nome", "E-mail", "Ruolo", "Responsabile", "Sede", "Data assunzione"], ...people];
}

/** As Italian Excel saves "CSV UTF-8". */
export function italianCsv(rows: string[][]) {
  return `\uFEFF${rows.map((cells) => `${cells.join(";")}\r\n`).join("")}`;
}
