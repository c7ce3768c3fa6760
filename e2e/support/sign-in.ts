import type { Page } from '@playwright/test';

/** Signs in through the API and leaves the answer where the app keeps it, before its first load. */
export async function signIn(page: Page, url: string, { email, password, memberNo }) {
  const answer = await page.request.post(`${url}/auth/login`, {
    data: { email, password, memberNo },
    failOnStatusCode: true,
  });
  await page.context().addInitScript(
    ([origin, key, memory]) => {
      if (location.origin === origin && !localStorage.getItem(key))
        localStorage.setItem(key, memory);
    },
    [url, 'spotset.device.v1', JSON.stringify({ signedIn: await answer.json() })],
  );
}
