import { Module, type DynamicModule } from '@nestjs/common';
import type { PushSender } from '@spotset/core/notices';
import { AccountsModule } from './accounts/accounts.module.js';
import { AssessmentModule } from './assessment/assessment.module.js';
import { BroadcastsModule } from './broadcasts/broadcasts.module.js';
import { CardModule } from './card/card.module.js';
import { ClassesModule } from './classes/classes.module.js';
import { ClubModule } from './club/club.module.js';
import { ContactModule } from './contact/contact.module.js';
import { FollowsModule } from './follows/follows.module.js';
import { LibraryModule } from './library/library.module.js';
import { MediaModule } from './media/media.module.js';
import { NoticesModule } from './notices/notices.module.js';
import { ProgramsModule } from './programs/programs.module.js';
import { ReferralsModule } from './referrals/referrals.module.js';
import { SyncModule } from './sync/sync.module.js';
import { TrainingModule } from './training/training.module.js';
import { WorkflowsModule } from './workflows/workflows.module.js';
import { PUSH_CHANNEL } from './notices/push-channel.js';

@Module({
  imports: [
    // Express tries routes in this order, and these are the ones that members rush.
    ClassesModule,
    AccountsModule,
    AssessmentModule,
    BroadcastsModule,
    CardModule,
    ClubModule,
    ContactModule,
    FollowsModule,
    LibraryModule,
    MediaModule,
    NoticesModule,
    ProgramsModule,
    ReferralsModule,
    SyncModule,
    TrainingModule,
    WorkflowsModule,
  ],
})
export class AppModule {
  static on(imports: DynamicModule[], pushChannel: PushSender | null): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports,
      providers: [{ provide: PUSH_CHANNEL, useValue: pushChannel }],
      exports: [PUSH_CHANNEL],
    };
  }
}
