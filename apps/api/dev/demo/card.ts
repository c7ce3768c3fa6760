import { hash } from '@node-rs/argon2';
import { foldText, instantInZone, shiftDate } from '@spotset/core';
import { offerInputSchema } from '@spotset/core/card';
import { randomUUID } from 'node:crypto';
import { OfferEntity } from '../../src/card/partners/offer.entity.js';
import { PartnerEntity } from '../../src/card/partners/partner.entity.js';
import { RedemptionEntity } from '../../src/card/redemptions/redemption.entity.js';
import { TillEntity } from '../../src/card/till/till.entity.js';
import { demoPartners, type DemoOffer } from './card-partners.js';
import type { Demo } from './demo.js';
import { demoPicture } from './media.js';

/** The demo partners sign in at `/till/demo1`, `/till/demo2` and so on, all with this PIN. */
const DEMO_TILL_PIN = '246810';

async function addOffer(
  { tx, clock, dice, people }: Demo,
  partnerId: string,
  wish: DemoOffer,
): Promise<void> {
  const inDays = (days: number): string => shiftDate(clock.today(), days);
  const dates = {
    startsOn: wish.startsIn && inDays(wish.startsIn),
    endsOn: wish.endsIn && inDays(wish.endsIn),
  };
  const offer = await tx.save(OfferEntity, {
    ...offerInputSchema.parse({ ...wish, ...dates }),
    partnerId,
  });
  if (offer.startsOn) return;

  const users = dice.shuffle(people.crowd).slice(0, dice.between(8, 70));
  if (offer.limitPer === 'day' || offer.limitPer === 'week') users.push(people.member);
  const redemptions = users.map((user) => {
    const date = inDays(-dice.between(1, user === people.member ? 20 : 75));
    const redeemedAt = instantInZone(date, `10:${dice.between(10, 59)}`, clock.timeZone);
    return {
      id: randomUUID(),
      offerId: offer.id,
      offerTitle: offer.title,
      userId: user.id,
      membershipId: user.membershipId,
      date,
      redeemedAt,
    };
  });
  await tx.insert(RedemptionEntity, redemptions);
}

export async function loadCard(demo: Demo): Promise<void> {
  const { tx, clock } = demo;
  const pinHash = await hash(DEMO_TILL_PIN);
  for (const [index, { name, category, logo, offers }] of demoPartners.entries()) {
    const sortName = foldText(name);
    const { id: partnerId } = await tx.save(PartnerEntity, {
      name,
      sortName,
      category,
      logoUrl: logo ? await demoPicture(demo, logo) : null,
      address: `${20 + 7 * index} Demo Quay, 75019 Paris`,
      phone: `+33 1 99 00 30 1${index}`,
      website: `https://${sortName.split(' ').slice(0, 2).join('')}.example`,
      active: true,
    });
    await tx.insert(TillEntity, {
      partnerId,
      key: `demo${index + 1}`,
      pinHash,
      pinMadeAt: clock.now(),
    });
    for (const offer of offers) await addOffer(demo, partnerId, offer);
  }
}
