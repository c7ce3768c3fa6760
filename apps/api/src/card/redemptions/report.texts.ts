import type { Language } from '@spotset/core';

/** Where the comma is the decimal mark, spreadsheets expect a semicolon between the cells. */
export const reportTexts: Record<Language, { headings: string[]; delimiter: string }> = {
  en: { headings: ['Month', 'Partner', 'Offer', 'Redemptions', 'Members'], delimiter: ',' },
  fr: { headings: ['Mois', 'Partenaire', 'Offre', 'Utilisations', 'Membres'], delimiter: ';' },
  es: { headings: ['Mes', 'Colaborador', 'Oferta', 'Canjes', 'Socios'], delimiter: ';' },
  de: { headings: ['Monat', 'Partner', 'Angebot', 'Einlösungen', 'Mitglieder'], delimiter: ';' },
};
