import { Global, Module } from '@nestjs/common';
import { Letterhead } from '../platform/mail/letterhead.js';

@Global()
@Module({
  providers: [{ provide: Letterhead, useValue: { clubName: () => Promise.resolve('Spotset') } }],
  exports: [Letterhead],
})
export class ClubModule {}
