import type { Program } from '@spotset/core/programs';
import { defineCatalogue } from '../library/catalogue';

export const programCatalogue = defineCatalogue<Program>('programs', '/programs');
export const usePrograms = programCatalogue.useView;
