import { defineErrors } from '../index.ts';

export const trainingErrors = defineErrors({
  unknown_exercise: [422, 'It names an exercise that is not in the library.'],
  club_session_read_only: [403, 'A club session cannot be changed. Copy it instead.'],
});

export const trainingFieldErrors = defineErrors({
  duration_out_of_range: [422, 'A set lasts from a second to four hours.'],
  no_exercises: [422, 'A session needs at least one exercise.'],
  not_yet_happened: [422, 'The day may not be in the future.'],
});
