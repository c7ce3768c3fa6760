import { Injectable } from '@nestjs/common';
import { cardErrors, type OfferInput, type Partner } from '@spotset/core/card';
import { DataSource } from 'typeorm';
import { found, Refusal } from '../../platform/errors/refusal.js';
import { addOffer } from './add-offer.js';
import { OfferEntity } from './offer.entity.js';
import { PartnersService } from './partners.service.js';

@Injectable()
export class OffersService {
  constructor(
    private readonly database: DataSource,
    private readonly partners: PartnersService,
  ) {}

  add(partnerId: string, offer: OfferInput): Promise<Partner> {
    return this.partners.edit(partnerId, (tx) => addOffer(tx, partnerId, offer));
  }

  async replace(id: string, offer: OfferInput): Promise<Partner> {
    return this.partners.edit(await this.partnerOf(id), (tx) =>
      tx.update(OfferEntity, { id }, offer),
    );
  }

  async remove(id: string): Promise<void> {
    const partnerId = await this.partnerOf(id);
    await this.partners.edit(partnerId, async (tx) => {
      await tx.update(OfferEntity, { id }, { removed: true });
      if (!(await tx.existsBy(OfferEntity, { partnerId, removed: false }))) {
        throw new Refusal(cardErrors.last_offer);
      }
    });
  }

  private async partnerOf(id: string): Promise<string> {
    return found(await this.database.manager.findOneBy(OfferEntity, { id, removed: false }))
      .partnerId;
  }
}
