import type { Language } from '@spotset/core';
import { html } from '../http/html.js';
import { pageFrame } from '../http/page-frame.js';

type Words = [title: string, help: string];

const texts: Record<Language, { refused: Words; failed: Words }> = {
  en: {
    refused: ['This link does not work', 'Check that it is complete, or ask the club.'],
    failed: ['This didn’t load', 'Reload the page in a moment.'],
  },
  fr: {
    refused: ['Ce lien ne fonctionne pas', 'Vérifiez qu’il est complet, ou demandez au club.'],
    failed: ['Le chargement a échoué', 'Rechargez la page dans un instant.'],
  },
  es: {
    refused: ['Este enlace no funciona', 'Comprueba que esté completo o pregunta al club.'],
    failed: ['No se ha podido cargar', 'Vuelve a cargar la página en un momento.'],
  },
  de: {
    refused: [
      'Dieser Link funktioniert nicht',
      'Prüfe, ob er vollständig ist, oder frag den Club.',
    ],
    failed: ['Das Laden hat nicht geklappt', 'Lade die Seite gleich noch einmal.'],
  },
};

/** It does not name the club, since the database may be what has failed. */
export function failurePage(status: number, language: Language): string {
  const [title, help] = texts[language][status >= 500 || status === 429 ? 'failed' : 'refused'];
  return pageFrame(
    language,
    'Spotset',
    html`<section class="lead">
      <h1>${title}</h1>
      <p>${help}</p>
    </section>`,
  );
}
