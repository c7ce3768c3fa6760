import { Column, Entity } from 'typeorm';
import { ListedAnswer } from './answer-list.js';

@Entity('faq_entries')
export class FaqEntryEntity extends ListedAnswer {
  @Column('text')
  question!: string;

  @Column('text')
  answer!: string;
}
