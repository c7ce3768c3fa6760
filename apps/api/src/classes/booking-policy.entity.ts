import { Check, Column, Entity, PrimaryColumn } from 'typeorm';

/** At most one row. Without it there is no cap. */
@Entity('booking_policies')
@Check('booking_policies_single', '"id"')
export class BookingPolicyEntity {
  @PrimaryColumn('boolean')
  id!: boolean;

  @Column('int', { nullable: true })
  maxUpcomingBookings!: number | null;
}
