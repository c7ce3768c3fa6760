import { defineErrors } from '../index.ts';

export const programErrors = defineErrors({
  program_archived: [409, 'The club no longer offers this program.'],
});
