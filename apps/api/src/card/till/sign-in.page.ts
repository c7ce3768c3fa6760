import { html } from '../../platform/http/html.js';
import { TILL_PATH, type PinRefusal, type TillPartner } from './till-access.service.js';
import { mark, tillPage, type TillVisit } from './till-layout.js';

function messagePage(visit: TillVisit, title: string, message: string): string {
  return tillPage(
    visit,
    html`<section class="lead">
      <h1>${title}</h1>
      <p>${message}</p>
    </section>`,
  );
}

export function unknownLinkPage(visit: TillVisit): string {
  return messagePage(visit, visit.texts.unknownLinkTitle, visit.texts.unknownLinkHelp);
}

export function pinPage(visit: TillVisit, partner: TillPartner, refusal?: PinRefusal): string {
  const { texts } = visit;
  const fault = refusal?.refused === 'paused' ? texts.wait(refusal.minutes) : texts.wrongPin;
  return tillPage(
    visit,
    html`<h1>${texts.signInTitle}</h1>
      <p>${texts.signInHelp}</p>
      <section>
        <h2>${partner.name}</h2>
        <form method="post">
          <label for="pin">${texts.pin}</label>
          <input
            id="pin"
            name="pin"
            inputmode="numeric"
            autocomplete="off"
            maxlength="20"
            required
            autofocus
          />
          ${refusal && html`<p class="bad" role="alert">${fault}</p>`}
          <button>${texts.signIn}</button>
        </form>
      </section>`,
  );
}

export function tillHomePage(visit: TillVisit): string {
  const { texts, partner } = visit;
  if (!partner) return messagePage(visit, texts.signedOutTitle, texts.partnerHint);
  return tillPage(
    visit,
    html`<section class="lead">
        ${mark('tick')}
        <h1>${texts.readyTitle}</h1>
        <strong>${partner.name}</strong>
        <p>${texts.readyHelp}</p>
      </section>
      ${!partner.active && html`<p class="wait">${texts.paused}</p>`}
      <form method="post" action="${TILL_PATH}/sign-out">
        <button class="quiet">${texts.signOut}</button>
      </form>`,
  );
}
