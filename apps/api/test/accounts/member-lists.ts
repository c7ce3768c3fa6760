/** One made-up member list, in the forms in which people and their software save it. */
import iconv from 'iconv-lite';
import writeXlsxFile from 'write-excel-file/node';

export const members = [
  {
    memberNo: '0071',
    firstName: 'Maëlle',
    lastName: 'Maçon',
    email: 'maelle@test.example',
    validUntil: '2031-10-25',
  },
  {
    memberNo: 'K-9',
    firstName: 'Jörg',
    lastName: 'Groß, Sr.',
    email: 'jg@test.example',
    validUntil: '2031-04-07',
  },
  {
    memberNo: '0073',
    firstName: 'Iñigo',
    lastName: "D'Arcy",
    email: null,
    validUntil: '2021-02-01',
  },
];

const english = ['memberNo', 'firstName', 'lastName', 'email', 'validUntil'];
const iso = (year, month, day) => `${year}-${month}-${day}`;
const named =
  (locale, month) =>
  (...date) =>
    new Date(date.join('-')).toLocaleDateString(locale, {
      day: 'numeric',
      month,
      year: 'numeric',
      timeZone: 'UTC',
    });

function table(headings = english, date: (...parts: string[]) => unknown = iso) {
  const row = ({ validUntil, ...member }) => [
    ...Object.values(member),
    date(...validUntil.split('-')),
  ];
  return [headings, ...members.map(row)];
}

export function csv(rows: unknown[][], separator = ',', lineEnd = '\n') {
  const cell = (value) => (String(value).includes(separator[0]) ? `"${value}"` : value);
  return rows.map((row) => row.map(cell).join(separator) + lineEnd).join('');
}

export function workbook(...sheets: unknown[][][]) {
  return writeXlsxFile(sheets.map((data) => ({ data, dateFormat: 'dd/mm/yyyy' }))).toBuffer();
}

const french = table(
  ["N° d'adhérent", 'Prénom', 'Nom', 'Courriel', 'Date de fin'],
  (y, m, d) => `${d}/${m}/${y}`,
);
const german = table(
  ['Mitglieds-Nr.', 'Vorname', 'Name', 'E-Mail-Adresse', 'Gültig bis'],
  (y, m, d) => `${d}.${m}.${y.slice(2)}`,
);
const spanish = table(
  ['Nº de socio', 'Nombre', 'Apellidos', 'Correo electrónico', 'Fecha de vencimiento'],
  named('es', 'long'),
);
const american = table(
  ['Member #', 'First Name', 'Last Name', 'EMAIL', 'Expires'],
  (y, m, d) => `${+m}/${+d}/${y} 11:59 PM`,
);

export const savedForms = {
  'plain CSV': () => csv(table()),
  'French Excel, under a title': () =>
    iconv.encode(csv([['Adhérents, saison 2031'], [], ...french], ';', '\r\n'), 'windows-1252'),
  'Excel’s CSV for MS-DOS': () => iconv.encode(csv(german, ';', '\r\n'), 'cp850'),
  'Excel’s CSV for the Macintosh': () => iconv.encode(csv(french, ';', '\r'), 'macintosh'),
  'German Unicode text': () => iconv.encode(csv(german, '\t', '\r\n'), 'utf-16'),
  'Spanish, with months by name': () => `sep=;\n${csv(spanish, ';')}`,
  'American, typed by hand': () =>
    `\ufeff${csv(
      american.map((row) => ['x', ...row.toReversed()]),
      ', ',
      '\r\n\r\n',
    ).replace('jg@test', ' JG@Test')}`,
  'saved on a Mac': () =>
    csv(table(english, named('en-US', 'short')), ',', '\r')
      .normalize('NFD')
      .replace("'", '’'),
  'with numbers guarded from Excel': () => csv(table()).replace(/^0\d+/gm, '="$&"'),
  'a workbook that stores 71 and shows 0071': () =>
    workbook(
      [['Read me'], [{ value: 1, format: '000000' }]],
      table().map(([number, ...rest]) => [
        Number(number) ? { value: Number(number), format: '0000' } : number,
        ...rest,
      ]),
    ),
  'a workbook whose second sheet has real dates': () =>
    workbook(
      [['Read me']],
      [['Members'], ...table(english, (...date) => new Date(date.join('-')))],
    ),
};
