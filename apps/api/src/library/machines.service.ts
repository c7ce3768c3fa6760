import { Injectable } from '@nestjs/common';
import type { Page } from '@spotset/core';
import {
  libraryTopics,
  machineCodeOf,
  type CatalogueQuery,
  type Machine,
  type MachineChange,
  type NewMachine,
} from '@spotset/core/library';
import { DataSource, In, type EntityManager } from 'typeorm';
import { statement } from '../platform/database/statement.js';
import { LiveEvents } from '../platform/live/live-events.service.js';
import { Settings } from '../platform/settings.js';
import { lockItem, pageByName, unknownReference } from './catalogue.js';
import { ExerciseEntity } from './exercise.entity.js';
import { MachineEntity } from './machine.entity.js';

const exercisesOfMachines = statement<{ machineId: string; ids: string[] }>(`
  SELECT "machineId", array_agg(id ORDER BY lower(name)) AS ids
  FROM exercises WHERE "machineId" = ANY($1) AND NOT archived GROUP BY "machineId"`);

// Rows are locked in order, so two admins who swap exercises between machines cannot deadlock.
const linkExercises = statement(`
  UPDATE exercises SET "machineId" = CASE WHEN id = ANY($2::uuid[]) THEN $1::uuid END
  WHERE id IN (
    SELECT id FROM exercises WHERE id = ANY($2::uuid[]) OR ("machineId" = $1::uuid AND NOT archived)
    ORDER BY id FOR NO KEY UPDATE)`);

@Injectable()
export class MachinesService {
  constructor(
    private readonly database: DataSource,
    private readonly live: LiveEvents,
    private readonly settings: Settings,
  ) {}

  async list(query: CatalogueQuery): Promise<Page<Machine>> {
    const { manager } = this.database;
    const { items, next } = await pageByName(manager, MachineEntity, query);
    const links = await exercisesOfMachines(
      manager,
      items.map(({ id }) => id),
    );
    const exerciseIds = new Map(links.map(({ machineId, ids }) => [machineId, ids]));
    return {
      items: items.map((machine) => this.describe(machine, exerciseIds.get(machine.id))),
      next,
    };
  }

  add({ exerciseIds, ...fields }: NewMachine): Promise<Machine> {
    return this.database.transaction((tx) =>
      this.save(tx, tx.create(MachineEntity, fields), exerciseIds),
    );
  }

  change(id: string, { exerciseIds, ...change }: MachineChange): Promise<Machine> {
    return this.database.transaction(async (tx) =>
      this.save(tx, Object.assign(await lockItem(tx, MachineEntity, id), change), exerciseIds),
    );
  }

  private async save(
    tx: EntityManager,
    machine: MachineEntity,
    exerciseIds: string[] | undefined,
  ): Promise<Machine> {
    await tx.save(machine);
    if (exerciseIds) {
      const known = await tx.countBy(ExerciseEntity, { id: In(exerciseIds) });
      if (known < new Set(exerciseIds).size) throw unknownReference('exerciseIds');
      await linkExercises(tx, machine.id, exerciseIds);
    }
    await this.live.publish(tx, 'everyone', { topic: libraryTopics.changed });
    const [links] = await exercisesOfMachines(tx, [machine.id]);
    return this.describe(machine, links?.ids);
  }

  private describe(machine: MachineEntity, exerciseIds: string[] = []): Machine {
    return { ...machine, exerciseIds, qrCode: machineCodeOf(this.settings.publicUrl, machine.id) };
  }
}
