/** What version 1's Zucchetti file left out of March, by payroll number: pay code, unit and quantity. */
const LEFT_OUT = {
  "0000001": ["BP G 4"],
  "0000002": ["BP G 4"],
  "0000003": ["BP G 22"],
  "0000004": ["BP G 3"],
  "0000005": ["TR G 3", "SW G 1", "BP G 15"],
  "0000006": ["BP G 2"],
  "0000007": ["MN H 31.20", "BP G 5"],
  "0000008": ["BP G 3"],
  "0000009": ["BP G 1"],
};

function elementOf(item: string) {
  const [code, unit, quantity] = item.split(" ");
  return `
      <Voce>
        <CodVoceRilPres>${code}</CodVoceRilPres>
        <DataElaborazione>2026-03-31</DataElaborazione>
        <CodTipoCedolino>50</CodTipoCedolino>
        <CodTipoVoce>${unit}</CodTipoVoce>
        <Quantita>${quantity}</Quantita>
      </Voce>`;
}

function withItems(movements: string, number: string) {
  const items = LEFT_OUT[number]?.map(elementOf).join("");
  return items ? `${movements}\n    <VociRetributive>${items}\n    </VociRetributive>` : movements;
}

export function addMonthlyItems(file) {
  file.lines = file.lines
    .join("\n")
    .replace(/CodDipendenteUfficiale="(\d+)".*?<\/Movimenti>/gs, withItems)
    .split("\n");
}
