export const en = {
  greeting: 'Hi, {{name}}',
  offline: 'Your card, timetable and workouts still work.',
};
