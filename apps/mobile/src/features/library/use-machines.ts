import type { Machine } from '@spotset/core/library';
import { defineCatalogue } from './catalogue';

export const machineCatalogue = defineCatalogue<Machine>('library', '/machines');
export const useMachines = machineCatalogue.useView;
