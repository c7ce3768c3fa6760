export { classEntry, entryDetailsSchema, quickLog, type EntryDetails } from './entries.ts';
export { trainingErrors } from './errors.ts';
export { DEFAULT_DURATION_SEC, MAX_EXERCISES, MAX_SETS_PER_ENTRY, titleSchema } from './fields.ts';
export {
  historyEntryOf,
  historyEntrySchema,
  historyQuerySchema,
  historyRecordSchema,
  type Effort,
  type HistoryEntry,
  type HistoryKind,
  type HistoryQuery,
  type HistoryRecord,
  type OwnedHistoryRecord,
  type SetLog,
} from './history.ts';
export {
  exerciseNoteId,
  exerciseNoteSchema,
  trainingPreferencesSchema,
  trainingRecordTypes,
  weightUnits,
  type ExerciseNote,
  type TrainingPreferences,
  type WeightUnit,
} from './own-records.ts';
export {
  bestSet,
  bestsOf,
  measures,
  measuresByKind,
  recordsBroken,
  scoreOf,
  standingRecords,
  type Bests,
  type Measure,
  type PersonalRecord,
} from './personal-records.ts';
export { barWeight, barWeights, platesFor, plateSizes } from './plates.ts';
export {
  isSameEffort,
  prefillOf,
  sameSetLastTime,
  suggestedWeightKg,
  todaysSets,
  type ExercisePast,
  type SetFacts,
} from './prefill.ts';
export { adjustRest, endRest, REST_STEP_SEC, restLeftSec } from './rest.ts';
export {
  numberSets,
  setsByExercise,
  volumeKg,
  workingSets,
  type KindOf,
  type UnnumberedSet,
} from './set-lists.ts';
export { groupOf, moveItem, removeItem } from './supersets.ts';
export { trainingTopics } from './topics.ts';
export {
  readTypedSet,
  setFieldsOf,
  setFieldValues,
  stepField,
  type SetField,
  type TypedSet,
} from './typed-set.ts';
export { fromKg, roundTo, toKg } from './units.ts';
export { activeTime, finishWorkout, isForgotten, lastActivity, planOf } from './workout-end.ts';
export {
  addExercises,
  moveExercise,
  nextExercise,
  removeExercise,
  skipExercise,
  swapExercise,
} from './workout-order.ts';
export {
  clubSessionChangeSchema,
  itemFor,
  sessionItemSchema,
  sessionPlanSchema,
  workoutSessionQuerySchema,
  workoutSessionSchema,
  type ClubSessionChange,
  type SessionItem,
  type SessionPlan,
  type WorkoutSession,
  type WorkoutSessionQuery,
} from './workout-session.ts';
export {
  allowExtraSet,
  cancelExtraSet,
  cancelHold,
  deleteSet,
  editSet,
  heldSec,
  isFull,
  logSet,
  mayLogSet,
  startHold,
  undoSet,
  type NewSet,
} from './workout-sets.ts';
export {
  changeExercise,
  currentExercise,
  goTo,
  isDone,
  loggedSets,
  setsDone,
  setsLeft,
  startWorkout,
  workoutSchema,
  type Countdown,
  type LoggedSet,
  type Workout,
  type WorkoutExercise,
  type WorkoutStart,
} from './workout.ts';
