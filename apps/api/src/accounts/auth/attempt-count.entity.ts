import { Column, Entity, PrimaryColumn } from 'typeorm';

/** How often something was tried for one account or network, within one limit's period. */
@Entity('attempt_counts')
export class AttemptCountEntity {
  /** A hash of the limit's name and of who tried, so that no typed address is kept. */
  @PrimaryColumn('text')
  key!: string;

  @Column('int')
  count!: number;

  @Column('timestamptz')
  endsAt!: Date;
}
