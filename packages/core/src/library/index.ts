export { catalogueQuerySchema, chosenIdSchema, type CatalogueQuery } from './catalogue.ts';
export { alternativesTo, distinctMuscles, exercisesForMuscle } from './exercise-rules.ts';
export {
  equipmentKinds,
  exerciseChangeSchema,
  exerciseKinds,
  exerciseSchema,
  MAX_STEPS,
  newExerciseSchema,
  type Equipment,
  type Exercise,
  type ExerciseChange,
  type ExerciseKind,
  type NewExercise,
} from './exercise.ts';
export {
  machineChangeSchema,
  machineCodeOf,
  machineForCode,
  machineIdIn,
  machineSchema,
  MAX_MACHINE_VIDEOS,
  newMachineSchema,
  type Machine,
  type MachineChange,
  type NewMachine,
} from './machine.ts';
export {
  bodySides,
  muscleGroupIds,
  muscleGroupsBySide,
  muscleGroupSchema,
  sideOf,
  type BodySide,
  type MuscleGroup,
  type MuscleGroupId,
} from './muscle-groups.ts';
export { createNameSearch, type NameSearch } from './name-search.ts';
export { libraryTopics } from './topics.ts';
