import { Logger } from '@nestjs/common';
import { Logger as WorkerLogger } from 'graphile-worker';

const logger = new Logger('Jobs');

/** Passes on the queue's warnings and errors, without their metadata, which holds payloads. */
export const jobsLogger = new WorkerLogger(() => (level: string, message: string) => {
  if (level === 'error' || level === 'warning') logger.warn(message);
});
