import { Injectable, type OnModuleInit } from '@nestjs/common';
import { listedOrOwn, type Page } from '@spotset/core';
import {
  distinctMuscles,
  equipmentKinds,
  libraryTopics,
  type CatalogueQuery,
  type Exercise,
  type ExerciseChange,
  type NewExercise,
} from '@spotset/core/library';
import { DataSource, type EntityManager } from 'typeorm';
import { LiveEvents } from '../platform/live/live-events.service.js';
import { installBuiltIns, lockItem, pageByName, unknownReference } from './catalogue.js';
import { builtInExercises } from './content/index.js';
import { ExerciseEntity } from './exercise.entity.js';
import { MachineEntity } from './machine.entity.js';

@Injectable()
export class ExercisesService implements OnModuleInit {
  constructor(
    private readonly database: DataSource,
    private readonly live: LiveEvents,
  ) {}

  onModuleInit(): Promise<void> {
    return installBuiltIns(this.database.manager, ExerciseEntity, builtInExercises);
  }

  list(query: CatalogueQuery): Promise<Page<Exercise>> {
    return pageByName(this.database.manager, ExerciseEntity, query);
  }

  add(fields: NewExercise): Promise<Exercise> {
    return this.database.transaction((tx) => this.save(tx, fields));
  }

  change(id: string, change: ExerciseChange): Promise<Exercise> {
    return this.database.transaction(async (tx) =>
      this.save(tx, { ...(await lockItem(tx, ExerciseEntity, id)), ...change }),
    );
  }

  private async save(tx: EntityManager, exercise: NewExercise): Promise<Exercise> {
    if (exercise.machineId && !(await tx.existsBy(MachineEntity, { id: exercise.machineId }))) {
      throw unknownReference('machineId');
    }
    await this.live.publish(tx, 'everyone', { topic: libraryTopics.changed });
    const [equipment, equipmentName] = listedOrOwn(
      equipmentKinds,
      exercise.equipment,
      exercise.equipmentName,
    );
    return tx.save(ExerciseEntity, {
      ...exercise,
      ...distinctMuscles(exercise),
      equipment,
      equipmentName,
    });
  }
}
