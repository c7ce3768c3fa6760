import { Column, Entity } from 'typeorm';
import { CatalogueRecord } from './catalogue.js';

@Entity('machines')
export class MachineEntity extends CatalogueRecord {
  @Column('text')
  howTo!: string;

  @Column('text')
  why!: string;

  @Column('text', { array: true, default: '{}' })
  videoUrls!: string[];
}
