import fc from 'fast-check';
import { zipOf } from '../../../../test/gisFiles';
import { planParks, TABLE_SHAPES } from '../importing/planTable';
import { guessColumns, headersKnownTo } from './readRows';
import { readTable } from './readTable';

const { fields } = TABLE_SHAPES.parks;

async function parksOf(file) {
  const table = await readTable(Buffer.from(file), headersKnownTo(fields));
  return planParks(table, guessColumns(fields, table.headers), { timeZone: 'America/New_York', parks: [] }).parks;
}

function workbook(...sheets) {
  const cell = (value, column, row) =>
    `<c r="${'ABCDE'[column]}${row}" ${typeof value === 'number' ? `><v>${value}</v>` : `t="inlineStr"><is><t>${value}</t></is>`}</c>`;
  const sheetXml = rows =>
    `<worksheet><sheetData>${rows.map((cells, at) => `<row r="${at + 1}">${cells.map((value, column) => cell(value, column, at + 1)).join('')}</row>`).join('')}</sheetData></worksheet>`;
  const each = text => sheets.map((_, at) => text.replaceAll('#', at + 1)).join('');
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipOf({
    'xl/workbook.xml': `<workbook xmlns:r="${relations}"><sheets>${each('<sheet name="S#" sheetId="#" r:id="r#"/>')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(`<Relationship Id="r#" Type="${relations}/worksheet" Target="worksheets/sheet#.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(sheets.map((rows, at) => [`xl/worksheets/sheet${at + 1}.xml`, sheetXml(rows)])),
  });
}

test.each([
  ['clean', 'name,lat,lng,activities\nCañón Verde,39.5,-77.25,hiking; camping\n'],
  ['a byte-order mark and CRLF', '\uFEFFname,lat,lng,activities\r\nCañón Verde,39.5,-77.25,hiking;camping\r\n'],
  ['semicolons and decimal commas', 'sep=;\nname;lat;lng;activities\nCañón Verde;39,5;-77,25;"hiking; camping"'],
  [
    'tabs, and headers as people write them',
    'Park Name\tLATITUDE\tLongitude \tActivities\nCañón Verde\t39.5\t−77.25\tHiking, Camping',
  ],
  [
    'a title and blank rows',
    'Parks, forests, and more,,\n\n,,,\nname,lat,lng,activities\n\nCañón Verde,39.5,-77.25,hiking;camping\n,,,\n',
  ],
  [
    'stray spaces and hemispheres',
    ' name , lat , lng , activities\n "Can\u0303o\u0301n\u00A0 Verde" , 39.5° N, 77.25 W , hiking ; camping ;',
  ],
  [
    'Excel, behind a sheet of notes',
    workbook(
      [['Read me first']],
      [['Our parks'], ['Name', 'Lat', 'Lng', 'Activities'], ['Cañón Verde', 39.5, -77.25, 'hiking; camping']],
    ),
  ],
])('a table saved with %s gives the same park', async (_, file) => {
  expect(await parksOf(file)).toMatchObject([
    { id: 'canon-verde', name: { en: 'Cañón Verde' }, lat: 39.5, lng: -77.25, activities: ['hiking', 'camping'] },
  ]);
});

test.each([
  ['name,lat,lng\nA,39,-77\n\nB,-77.25,39.5', 'row 4, lat: Latitude -77.25, longitude 39.5 looks swapped'],
  ['name,lat,lng\nA,39,77', 'Longitudes in the west are negative'],
  ['name,lat,lng\nA,0,0', 'nowhere near the time zone'],
  ['name,lat,lng\nA,39,5,-77,25', 'row 2: has more cells than the header'],
  ['name,lat,lng\nA,39°30′,-77', 'Use decimal degrees'],
  ['name,lat,lng\nA,39,-77\na,38,-77', 'row 3: repeats row 2'],
  ['name,lat,lng,LAT\nA,39,-77,38', 'two columns named'],
  ['name,lat,lng,reservation url\nA,39,-77,javascript:alert(1)', 'is not a web address'],
  ['name,lat,lng\n"A,39,-77\nB,38,-77', 'Check its quotation marks'],
  [Buffer.from('name,lat,lng\nCañón,39,-77', 'latin1'), 'is not UTF-8'],
  [Buffer.from('name,lat,lng\nA,39,-77', 'utf16le'), 'is not UTF-8'],
  [`name,lat,lng\n${'A,39,-77\n'.repeat(20_001)}`, 'more than 20,000 rows'],
  ['', 'has no header row'],
])('a bad table is refused by its cause (%#)', (file, message) => expect(parksOf(file)).rejects.toThrow(message));

test('any quoted text survives any separator', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: fc.constantFrom(...'a",;\t|\né <') }),
      fc.constantFrom(...',;\t|'),
      async (text, separator) => {
        const rows = [
          ['name', 'lat', 'lng', 'summary'],
          ['A', '39', '-77', `"${text.replaceAll('"', '""')}"`],
        ];
        const [park] = await parksOf(rows.map(row => row.join(separator)).join('\n'));
        expect(park.summary.en).toBe(text.trim());
      },
    ),
    { seed: 1, numRuns: 200 },
  ));
