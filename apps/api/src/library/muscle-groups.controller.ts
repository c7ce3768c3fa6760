import { Controller, Get } from '@nestjs/common';
import { pageSchema, type Page } from '@spotset/core';
import { roles } from '@spotset/core/accounts';
import { muscleGroupIds, muscleGroupSchema, sideOf, type MuscleGroup } from '@spotset/core/library';
import { Roles } from '../platform/http/access.js';
import { Answers } from '../platform/http/contract.js';

const muscleGroups = muscleGroupIds.map((id) => ({
  id,
  name: id.charAt(0).toUpperCase() + id.slice(1).replace('_', ' '),
  side: sideOf(id),
}));

/** The groups are those of the anatomy chart, so a club cannot change them. */
@Controller('muscle-groups')
export class MuscleGroupsController {
  @Get()
  @Roles(...roles)
  @Answers(pageSchema(muscleGroupSchema))
  list(): Page<MuscleGroup> {
    return { items: muscleGroups, next: null };
  }
}
