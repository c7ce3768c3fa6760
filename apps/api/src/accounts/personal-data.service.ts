import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';

export interface PersonalDataPart {
  export(manager: EntityManager, userId: string): Promise<unknown>;
  /** Only for what a foreign key's cascade cannot remove. It runs before the user is deleted. */
  erase?(tx: EntityManager, userId: string): Promise<void>;
}

/** Each subject registers here what it holds about a user. */
@Injectable()
export class PersonalData {
  private readonly parts = new Map<string, PersonalDataPart>();

  register(name: string, part: PersonalDataPart): void {
    this.parts.set(name, part);
  }

  async export(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const data: Record<string, unknown> = {};
    for (const [name, part] of this.parts) data[name] = await part.export(manager, userId);
    return data;
  }

  async erase(tx: EntityManager, userId: string): Promise<void> {
    for (const part of this.parts.values()) await part.erase?.(tx, userId);
  }
}
