import { defineErrors } from '../index.ts';

export const trainingErrors = defineErrors({
  unknown_exercise: [422, 'It names an exercise that is not in the library.'],
  club_session_read_only: [403, 'A club session cannot be changed. Copy it instead.'],
});
