import { Injectable } from '@nestjs/common';
import { foldText, idSchema, textSchema, type Page, type PageQuery } from '@spotset/core';
import {
  cardTopics,
  categoryAfter,
  hasOfferEnded,
  leadingOffer,
  offerInputSchema,
  type NewPartner,
  type Offer,
  type Partner,
  type PartnerChange,
} from '@spotset/core/card';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../../platform/clock.js';
import { readCursor, toPage } from '../../platform/database/paging.js';
import { statement } from '../../platform/database/statement.js';
import { found } from '../../platform/errors/refusal.js';
import type { Actor } from '../../platform/http/access.js';
import { LiveEvents } from '../../platform/live/live-events.service.js';
import { randomToken } from '../random-token.js';
import { TillEntity } from '../till/till.entity.js';
import { addOffer } from './add-offer.js';
import { OfferEntity } from './offer.entity.js';
import { PartnerEntity } from './partner.entity.js';
import { offersOf, readOffers } from './read-offers.js';

const cursorSchema = z.tuple([textSchema(2000, 0), idSchema]);

const readPage = statement<PartnerEntity>(`
  SELECT id, name, "sortName", category, "categoryName", "logoUrl", address, phone, website,
    active, removed
  FROM partners
  WHERE NOT removed AND (active OR $1) AND ($3::text IS NULL OR ("sortName", id) > ($3, $4::uuid))
  ORDER BY "sortName", id LIMIT $2`);

@Injectable()
export class PartnersService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly live: LiveEvents,
  ) {}

  /** Admins get all. Others get the active partners, with the offers that have not ended. */
  async list(actor: Actor, { cursor, limit }: PageQuery): Promise<Page<Partner>> {
    const { manager } = this.database;
    const seesAll = actor.role === 'admin';
    const today = this.clock.today();
    const [afterName, afterId] = readCursor(cursor, cursorSchema) ?? [];
    const rows = await readPage(manager, seesAll, limit + 1, afterName, afterId);
    const page = toPage(rows, limit, ({ sortName, id }) => [sortName, id]);
    const offers = await readOffers(
      manager,
      page.items.map(({ id }) => id),
      actor.id,
    );

    const items = page.items.flatMap((partner) => {
      const shown = offers
        .get(partner.id)
        ?.filter((offer) => seesAll || !hasOfferEnded(offer, today));
      return shown?.length ? this.view(partner, shown) : [];
    });
    return { ...page, items };
  }

  add({ offer: title, offers, ...details }: NewPartner): Promise<Partner> {
    return this.database.transaction(async (tx) => {
      const { id: partnerId } = await tx.save(PartnerEntity, {
        ...details,
        ...categoryAfter(details),
        sortName: foldText(details.name),
      });
      await tx.insert(
        OfferEntity,
        (offers ?? [offerInputSchema.parse({ title })]).map((offer) => ({ ...offer, partnerId })),
      );
      await tx.insert(TillEntity, { partnerId, key: randomToken() });
      return this.announce(tx, partnerId);
    });
  }

  change(id: string, { offer, ...change }: PartnerChange): Promise<Partner> {
    return this.edit(id, async (tx, before) => {
      const sortName = foldText(change.name ?? before.name);
      await tx.update(PartnerEntity, id, { ...change, ...categoryAfter(change, before), sortName });
      if (offer) await this.setLeadingOffer(tx, id, offer);
    });
  }

  async remove(id: string): Promise<void> {
    await this.edit(id, async (tx) => {
      await tx.update(PartnerEntity, { id }, { removed: true });
      await tx.delete(TillEntity, { partnerId: id });
    });
  }

  /** Changes a partner or its offers under its lock, and tells open apps. */
  edit(
    id: string,
    work: (tx: EntityManager, partner: PartnerEntity) => Promise<unknown>,
  ): Promise<Partner> {
    return this.database.transaction(async (tx) => {
      const partner = await tx.findOne(PartnerEntity, {
        where: { id, removed: false },
        lock: { mode: 'for_no_key_update' },
      });
      await work(tx, found(partner));
      return this.announce(tx, id);
    });
  }

  private async setLeadingOffer(
    tx: EntityManager,
    partnerId: string,
    title: string,
  ): Promise<void> {
    const leading = leadingOffer(await offersOf(tx, partnerId), this.clock.today());
    if (leading) await tx.update(OfferEntity, { id: leading.id }, { title });
    else await addOffer(tx, partnerId, offerInputSchema.parse({ title }));
  }

  private async announce(tx: EntityManager, id: string): Promise<Partner> {
    await this.live.publish(tx, 'everyone', { topic: cardTopics.partners });
    return this.view(await tx.findOneByOrFail(PartnerEntity, { id }), await offersOf(tx, id));
  }

  private view({ sortName, removed, ...details }: PartnerEntity, offers: Offer[]): Partner {
    return { ...details, offer: leadingOffer(offers, this.clock.today())?.title ?? '', offers };
  }
}
