import type { Exercise } from '@spotset/core/library';
import { defineCatalogue } from './catalogue';

export const exerciseCatalogue = defineCatalogue<Exercise>('library', '/exercises');
export const useExercises = exerciseCatalogue.useView;
