import { z } from 'zod';
import { idSchema, textSchema } from '../index.ts';
import { mediaAddressSchema } from '../media/index.ts';
import { chosenIdSchema } from './catalogue.ts';

export const MAX_MACHINE_VIDEOS = 6;

const fields = {
  name: textSchema(80),
  howTo: textSchema(2000),
  why: textSchema(1000),
  videoUrls: z.array(mediaAddressSchema).max(MAX_MACHINE_VIDEOS),
  /** An exercise has one machine, so naming it here takes it from any other. */
  exerciseIds: z.array(idSchema).max(200),
};

export const machineSchema = z.object({
  id: idSchema,
  ...fields,
  /** What its label encodes: the link to its sheet. */
  qrCode: z.string(),
  archived: z.boolean(),
});
export type Machine = z.infer<typeof machineSchema>;

export const newMachineSchema = z.object({
  id: chosenIdSchema,
  ...fields,
  videoUrls: fields.videoUrls.default([]),
  exerciseIds: fields.exerciseIds.default([]),
});
export type NewMachine = z.infer<typeof newMachineSchema>;

export const machineChangeSchema = machineSchema.omit({ id: true, qrCode: true }).partial();
export type MachineChange = z.infer<typeof machineChangeSchema>;

/** A link, so that a phone's own camera opens the sheet too. It holds nothing that can be edited. */
export function machineCodeOf(publicUrl: string, machineId: string): string {
  return `${publicUrl.replace(/\/$/, '')}/app/machines/${machineId}`;
}

/** The host is not compared, so printed labels outlive a move of the club's server. */
export function machineIdIn(scanned: string): string | undefined {
  return /\/app\/machines\/([\da-f-]{36})$/.exec(scanned.trim().toLowerCase())?.[1];
}

export function machineForCode(machines: readonly Machine[], scanned: string): Machine | undefined {
  const id = machineIdIn(scanned);
  return machines.find((machine) => machine.id === id && !machine.archived);
}
