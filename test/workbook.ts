import { strToU8, zipSync } from 'fflate';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

function buildCellXml(value, address) {
  if (value === null) return `<c r="${address}"/>`;
  if (value instanceof Date) {
    return `<c r="${address}" s="1"><v>${(value.getTime() - EXCEL_EPOCH) / DAY_MS}</v></c>`;
  }
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function buildRowXml(values, rowIndex) {
  const cells = values.map((value, columnIndex) =>
    buildCellXml(value, String.fromCharCode(65 + columnIndex) + (rowIndex + 1)),
  );
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** Builds a minimal .xlsx file. A sheet is an array of rows, or the XML of its rows. */
export function createWorkbook(sheetsByName) {
  const entries = {
    'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}"><cellXfs><xf numFmtId="0"/><xf numFmtId="16"/></cellXfs></styleSheet>`,
  };
  let sheetsXml = '';
  let relationshipsXml = '';
  Object.entries(sheetsByName).forEach(([name, rows], index) => {
    const id = index + 1;
    const rowsXml = typeof rows === 'string' ? rows : rows.map(buildRowXml).join('');
    entries[`xl/worksheets/sheet${id}.xml`] =
      `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowsXml}</sheetData></worksheet>`;
    sheetsXml += `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`;
    relationshipsXml += `<Relationship Id="rId${id}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${id}.xml"/>`;
  });
  entries['xl/workbook.xml'] =
    `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetsXml}</sheets></workbook>`;
  entries['xl/_rels/workbook.xml.rels'] = `<Relationships>${relationshipsXml}</Relationships>`;
  return zipSync(
    Object.fromEntries(Object.entries(entries).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
