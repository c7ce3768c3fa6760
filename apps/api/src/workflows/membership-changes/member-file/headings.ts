import { foldText } from '@spotset/core';
import { importFields, type ColumnMatch, type ImportField } from '@spotset/core/accounts';

/** Titles and export details may stand above the headings. */
export const HEADING_SEARCH_ROWS = 30;

const MEMBER =
  '(member(ship)?|customer|client|adherent|adhesion|membre|abonne|soci[oa]|miembro|abonado|cliente|mitglied(s|er)?|kunden?)';
const NUMBER = '(number|numero|nummer|num|nro|no|nr|n|id|code|codigo)';

/** Headings as `bare` leaves them, the surest first. */
const patterns: Record<ImportField, string[]> = {
  memberNo: [`${MEMBER}${NUMBER}|${NUMBER}${MEMBER}`, `matricule|numero|number|nummer|id`, NUMBER],
  firstName: ['firstnames?|givennames?|forename|first|prenoms?|nombres?|nombrepila|vorname'],
  lastName: [
    'lastname|surname|familyname|last|nomfamille|apellidos?|nachname|familienname',
    'nom|name',
  ],
  email: [
    `(${MEMBER}|adresse|direccion)?(e?mail|courriel|correo|correoelectronico)(address|adresse)?`,
    'adresseelectronique',
  ],
  validUntil: [
    `valid(until|to|till|through|thru)|(date)?finvalidite|(valable|valide)jusqu(au|a)|(valid[oa]|vigente)hasta|gue?ltigbis`,
    `${MEMBER}?(date|fecha)?(expires(on|at)?|expiry|expiration|echeance|vencimiento|caducidad|ablauf|vertragsende)(date|datum)?`,
    `${MEMBER}?(date|fecha)?(ends?|ende|fin|finabonnement|finadhesion|until|hasta|vence|bis|validite|validez)(date|datum)?`,
  ],
};

const matchers = importFields.map((field) => ({
  field,
  choices: patterns[field].map((pattern) => new RegExp(`^(${pattern})$`)),
}));

/** "N° d'adhérent" becomes "nadherent". */
function bare(heading: string): string {
  return foldText(heading.slice(0, 100))
    .replace(/\(.*\)/, '')
    .replace('#', 'no')
    .split(/[^a-z0-9]+/)
    .filter((word) => !['d', 'de', 'du', 'del', 'l', 'la', 'of'].includes(word))
    .join('');
}

export function matchHeadings(headings: string[]): ColumnMatch {
  const names = headings.map(bare);
  const match: ColumnMatch = {};
  for (const { field, choices } of matchers) {
    const column = choices
      .map((choice) => names.findIndex((name) => choice.test(name)))
      .find((index) => index >= 0);
    if (column !== undefined) match[field] = column;
  }
  const { firstName, lastName } = match;
  const mayBeWholeName = lastName !== undefined && ['nom', 'name'].includes(names[lastName] ?? '');
  if (firstName === undefined && mayBeWholeName) delete match.lastName;
  return match;
}

/** The row that names the most fields, and how many it names. */
export function findHeadings(rows: string[][]): { index: number; matched: number } {
  const counts = rows
    .slice(0, HEADING_SEARCH_ROWS)
    .map((row) => Object.keys(matchHeadings(row)).length);
  const matched = Math.max(0, ...counts);
  return { index: counts.indexOf(matched), matched };
}

/** Of several readings of a file, the first of those whose headings name the most fields. */
export function bestByHeadings<Reading>(
  readings: Reading[],
  rowsOf: (reading: Reading) => string[][],
): Reading | undefined {
  const counts = readings.map((reading) => findHeadings(rowsOf(reading)).matched);
  const most = Math.max(0, ...counts);
  return most > 0 ? readings[counts.indexOf(most)] : undefined;
}
