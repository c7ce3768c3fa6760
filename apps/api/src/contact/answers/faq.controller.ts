import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import { pageQuerySchema, pageSchema, type Page, type PageQuery } from '@spotset/core';
import {
  faqEntrySchema,
  faqInputSchema,
  type FaqEntry,
  type FaqInput,
} from '@spotset/core/contact';
import { Roles } from '../../platform/http/access.js';
import { Answers, IdParam } from '../../platform/http/contract.js';
import { FaqService } from './faq.service.js';

@Controller('faq')
@Roles('admin')
export class FaqController {
  constructor(private readonly faq: FaqService) {}

  @Get()
  @Roles('member', 'admin')
  @Answers(pageSchema(faqEntrySchema))
  list(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<FaqEntry>> {
    return this.faq.page(query);
  }

  @Post()
  @Answers(faqEntrySchema)
  add(@Body({ schema: faqInputSchema }) input: FaqInput): Promise<FaqEntry> {
    return this.faq.add(input);
  }

  @Put(':id')
  @Answers(faqEntrySchema)
  replace(
    @IdParam() id: string,
    @Body({ schema: faqInputSchema }) input: FaqInput,
  ): Promise<FaqEntry> {
    return this.faq.replace(id, input);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.faq.remove(id);
  }
}
