import supertest from 'supertest';
import type { Person } from '../support/people.js';

export const headingOf = (page: { text: string }) => /<h1>(.*?)<\/h1>/.exec(page.text)?.[1];

/** The fields of each "Redeem" form on a till's page. */
export const formsOf = (page: { text: string }) =>
  [...page.text.matchAll(/name="id" value="(.+?)".+?name="offerId" value="(.+?)"/gs)].map(
    ([, id, offerId]) => ({ id, offerId }),
  );

/** A partner with a PIN, as an admin sets one up. */
export async function addPartner(admin: Person, offers: object[], details: object = {}) {
  const { body: partner } = await admin
    .post('/partners', { name: 'Juice Bar', category: 'food', offers, ...details })
    .expect(201);
  const { link, pin } = (await admin.post(`/partners/${partner.id}/pin`).expect(201)).body;
  return { ...partner, link, pin };
}

/** A browser at a till: it keeps its cookie and follows redirects. */
export function tillBrowser(url: string) {
  const agent = supertest.agent(url);
  const submit = (path: string, form: object) =>
    agent.post(path).type('form').send(form).redirects(1);
  return {
    open: (cardToken: string) => agent.get(`/c/${cardToken}`),
    redeem: (cardToken: string, form: object) => submit(`/c/${cardToken}`, form),
    signIn: ({ link, pin }: { link: string; pin: string }) =>
      submit(new URL(link).pathname, { pin }),
    signOut: () => submit('/till/sign-out', {}),
  };
}
