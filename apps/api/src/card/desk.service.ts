import { Injectable } from '@nestjs/common';
import { cardErrors, type CardHolder } from '@spotset/core/card';
import { DataSource } from 'typeorm';
import { MemberPlaces } from '../classes/member-places.service.js';
import { Refusal } from '../platform/errors/refusal.js';
import { Holders, type Holder } from './holders.service.js';

/** What staff see of the member who stands at the desk. */
@Injectable()
export class DeskService {
  constructor(
    private readonly database: DataSource,
    private readonly holders: Holders,
    private readonly places: MemberPlaces,
  ) {}

  async scan(scanned: string): Promise<CardHolder> {
    const holder = await this.holders.showing(this.database.manager, scanned);
    if (!holder) throw new Refusal(cardErrors.card_not_recognised);
    return this.withBookings(holder);
  }

  async lookUp(userId: string): Promise<CardHolder> {
    return this.withBookings(await this.holders.withId(this.database.manager, userId));
  }

  private async withBookings({ membershipId, ...holder }: Holder): Promise<CardHolder> {
    return { ...holder, bookings: await this.places.today(this.database.manager, holder.userId) };
  }
}
