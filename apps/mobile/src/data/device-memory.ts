import { languageSchema } from '@spotset/core';
import { signedInSchema } from '@spotset/core/accounts';
import { z } from 'zod';
import { takeTurns } from './in-turn';

export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
}

const DEVICE_MEMORY_KEY = 'spotset.device.v1';

/** The little that belongs to the device and not to an account. */
const deviceMemorySchema = z.object({
  signedIn: signedInSchema.nullable().catch(null),
  /** The number last signed in with. */
  memberNo: z.string().catch(''),
  /** Null follows the device. */
  language: languageSchema.nullable().catch(null),
  /** Where a link led before anybody was signed in. */
  waitingLink: z.object({ path: z.string(), until: z.number() }).nullable().catch(null),
});
export type DeviceMemory = z.infer<typeof deviceMemorySchema>;

const inTurn = takeTurns();
let storage: SecureStorage | undefined;
let memory = deviceMemorySchema.parse({});

export async function openDeviceMemory(secureStorage: SecureStorage): Promise<void> {
  const text = await secureStorage.get(DEVICE_MEMORY_KEY);
  storage = secureStorage;
  try {
    memory = deviceMemorySchema.parse(JSON.parse(text ?? '{}'));
  } catch {
    memory = deviceMemorySchema.parse({});
  }
}

export function recall(): DeviceMemory {
  return memory;
}

export function remember(changes: Partial<DeviceMemory>): Promise<void> {
  memory = { ...memory, ...changes };
  return inTurn(async () => storage?.set(DEVICE_MEMORY_KEY, JSON.stringify(memory)));
}
