import { Column, Entity, Generated, PrimaryGeneratedColumn } from 'typeorm';

@Entity('referral_rules')
export class ReferralRuleEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** Rules are shown in the order in which they were added. */
  @Column('int')
  @Generated('increment')
  serial!: number;

  @Column('text')
  text!: string;

  @Column('text')
  rewardLabel!: string;
}
