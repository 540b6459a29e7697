import { strToU8, zipSync } from 'fflate';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;
const DATE_FORMAT = 'd-mmm';
/** A cell's style index is its format's index in this list, plus 1. */
const NUMBER_FORMATS = [DATE_FORMAT, '00000', '0%', '0 "ft"', '#,##0.00'];
const FIRST_CUSTOM_FORMAT_ID = 164;

function buildCellXml(value, address) {
  if (value === null) return `<c r="${address}"/>`;
  if (value instanceof Date) {
    const number = (value.getTime() - EXCEL_EPOCH) / DAY_MS;
    return buildCellXml({ number, format: DATE_FORMAT }, address);
  }
  if (value.format) {
    const styleIndex = NUMBER_FORMATS.indexOf(value.format) + 1;
    return `<c r="${address}" s="${styleIndex}"><v>${value.number}</v></c>`;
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

function buildStylesXml() {
  const ids = NUMBER_FORMATS.map((_, index) => FIRST_CUSTOM_FORMAT_ID + index);
  const formats = NUMBER_FORMATS.map(
    (format, index) =>
      `<numFmt numFmtId="${ids[index]}" formatCode="${format.replaceAll('"', '&quot;')}"/>`,
  );
  const styles = [0, ...ids].map((id) => `<xf numFmtId="${id}"/>`);
  return `<styleSheet xmlns="${MAIN_NAMESPACE}"><numFmts>${formats.join('')}</numFmts><cellXfs>${styles.join('')}</cellXfs></styleSheet>`;
}

/**
 * Builds a minimal .xlsx file. A sheet is an array of rows, or the XML of its rows. A cell is a
 * value or `{ number, format }`. `mergedRanges` applies to every sheet.
 */
export function createWorkbook(sheetsByName, { hiddenNames = [], mergedRanges = [] } = {}) {
  const entries = {
    '[Content_Types].xml':
      '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/><Override PartName="/xl/styles.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.styles+xml"/></Types>',
    'xl/styles.xml': buildStylesXml(),
  };
  const mergesXml = mergedRanges.map((range) => `<mergeCell ref="${range}"/>`).join('');
  let sheetsXml = '';
  let relationshipsXml = '';
  Object.entries(sheetsByName).forEach(([name, rows], index) => {
    const id = index + 1;
    const rowsXml = typeof rows === 'string' ? rows : rows.map(buildRowXml).join('');
    const state = hiddenNames.includes(name) ? 'hidden' : 'visible';
    entries[`xl/worksheets/sheet${id}.xml`] =
      `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowsXml}</sheetData><mergeCells>${mergesXml}</mergeCells></worksheet>`;
    sheetsXml += `<sheet name="${name}" sheetId="${id}" state="${state}" r:id="rId${id}"/>`;
    relationshipsXml += `<Relationship Id="rId${id}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${id}.xml"/>`;
  });
  entries['xl/workbook.xml'] =
    `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetsXml}</sheets></workbook>`;
  entries['xl/_rels/workbook.xml.rels'] = `<Relationships>${relationshipsXml}</Relationships>`;
  return zipSync(
    Object.fromEntries(Object.entries(entries).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
