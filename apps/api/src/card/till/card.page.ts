import { startOfDate, type CalendarDate } from '@spotset/core';
import { randomUUID } from 'node:crypto';
import { html, type Html } from '../../platform/http/html.js';
import { TILL_PATH } from './till-access.service.js';
import { mark, tillPage, type TillVisit } from './till-layout.js';
import type { CardCheck, TillOffer } from './till.service.js';

function written(
  { locale, timeZone }: TillVisit,
  at: Date,
  style: Intl.DateTimeFormatOptions,
): string {
  return at.toLocaleString(locale, { ...style, timeZone });
}

function verdictPanel({ texts }: TillVisit, check: CardCheck): Html {
  return check.verdict === 'valid'
    ? html`<section class="lead yes">
        ${mark('tick')}
        <h1>${texts.valid}</h1>
        <strong>${check.name}</strong>
      </section>`
    : html`<section class="lead no">
        ${mark('cross')}
        <h1>${texts[check.verdict]}</h1>
        <p>${texts[`${check.verdict}Help`]}</p>
      </section>`;
}

/** The button, or the reason why there is none. */
function offerAction(visit: TillVisit, { id, limitCount, availability }: TillOffer): Html {
  const { texts } = visit;
  const day = (date: CalendarDate): string =>
    written(visit, startOfDate(date, visit.timeZone), {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
    });

  if (availability.status === 'available') {
    const { usesLeft } = availability;
    return html`<form method="post">
      <input type="hidden" name="id" value="${randomUUID()}" />
      <input type="hidden" name="offerId" value="${id}" />
      <button>${texts.redeem}</button>
      ${usesLeft !== null && limitCount > 1 && html`<small>${texts.usesLeft(usesLeft)}</small>`}
    </form>`;
  }
  if (availability.status === 'not_started') {
    return html`<p class="wait">${texts.startsOn(day(availability.startsOn))}</p>`;
  }
  const againOn = availability.status === 'used_up' && availability.againOn;
  return html`<p class="wait">${againOn ? texts.againOn(day(againOn)) : texts.usedUp}</p>`;
}

function offerPanel({ title, terms }: TillOffer, action: Html): Html {
  return html`<section>
    <h2>${title}</h2>
    ${terms && html`<p class="terms">${terms}</p>`} ${action}
  </section>`;
}

function offerPanels(visit: TillVisit, check: CardCheck): Html | Html[] {
  const { texts, partner } = visit;
  if (check.verdict !== 'valid') return [];
  if (!partner) return html`<small>${texts.partnerHint}</small>`;
  const { offers, redeemed } = check;
  if (offers.length === 0) {
    return html`<p class="wait">${partner.active ? texts.noOffers : texts.paused}</p>`;
  }

  const confirmed = offers.find(({ id }) => id === redeemed?.offerId);
  if (!redeemed || !confirmed) {
    return offers.map((offer) => offerPanel(offer, offerAction(visit, offer)));
  }
  // A confirmation has no button, or the second half of a double tap would redeem another offer.
  const time = written(visit, redeemed.redeemedAt, { timeStyle: 'short' });
  return [
    offerPanel(confirmed, html`<p class="good" role="status">✓ ${texts.redeemed(time)}</p>`),
    html`<a href="?">${texts.backToOffers}</a>`,
  ];
}

export function cardPage(visit: TillVisit, check: CardCheck, { refused = false } = {}): string {
  const { texts, now, partner } = visit;
  const checkedAt = written(visit, now, { dateStyle: 'medium', timeStyle: 'short' });
  return tillPage(
    visit,
    html`${refused && html`<p class="bad" role="alert">${texts.notRedeemed}</p>`}
      ${verdictPanel(visit, check)} ${offerPanels(visit, check)}
      <small>${texts.checked(checkedAt)}</small>
      ${partner && html`<a href="${TILL_PATH}">${partner.name}</a>`}`,
  );
}
