import { Column, Entity } from 'typeorm';
import { ListedAnswer } from './answer-list.js';

@Entity('saved_replies')
export class SavedReplyEntity extends ListedAnswer {
  @Column('text')
  title!: string;

  @Column('text')
  body!: string;
}
