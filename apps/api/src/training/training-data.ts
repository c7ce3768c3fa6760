import type { PersonalDataPart } from '../accounts/personal-data.service.js';
import { ExerciseNoteEntity } from './exercise-note.entity.js';
import { entriesOfUser } from './history.queries.js';
import { TrainingPreferencesEntity } from './training-preferences.entity.js';
import { WorkoutSessionEntity } from './workout-session.entity.js';

export const trainingData: PersonalDataPart = {
  export: async (manager, userId) => ({
    history: await entriesOfUser(manager, userId),
    sessions: await manager.findBy(WorkoutSessionEntity, { ownerId: userId }),
    exerciseNotes: await manager.findBy(ExerciseNoteEntity, { userId }),
    preferences: await manager.findOneBy(TrainingPreferencesEntity, { id: userId }),
  }),
};
