import { Column, Entity } from 'typeorm';
import { CatalogueItemEntity } from './catalogue.js';

@Entity('machines')
export class MachineEntity extends CatalogueItemEntity {
  @Column('text')
  howTo!: string;

  @Column('text')
  why!: string;

  @Column('text', { array: true, default: '{}' })
  videoUrls!: string[];
}
