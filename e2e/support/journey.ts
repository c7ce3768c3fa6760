import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { phone } from './chromium.js';
import { wireNetwork } from './network.js';
import { signIn } from './sign-in.js';
import { watchStorage } from './storage.js';

export { expect };
export { launchOptions, tablet } from './chromium.js';
export { clubForFile, demoPerson } from './club.js';
export { look } from './look.js';
export { cutOff, loseAnswer } from './network.js';

/**
 * Opens the app at a link, on a phone of its own, signed in as the person or, with null, not. If
 * the club's clock is set, the phone's starts from that time.
 */
type Open = (
  club: { url: string; clock?: { frozenAt: number | null }; server?: object },
  person: object | null,
  link?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

/** What Chromium itself says of a failed call, and of Playwright's scripts in the print frame. */
const NOISE =
  /Failed to load resource|WebSocket (connection to|is already in CLOSING)|Blocked script execution in 'about:srcdoc'/;

/** Spares `clubForFile`'s server packing the bundle for every phone. The release's still does. */
const UNCOMPRESSED = { extraHTTPHeaders: { 'accept-encoding': 'identity' } };

/** A journey also fails on an uncaught error, a console error or a request to another host. */
export const test = base.extend<{ open: Open }>({
  async open({ browser }, use) {
    const contexts = [];
    const faults = [];
    await use(async (club, person, link = '/', options = {}) => {
      const context = await browser.newContext({
        ...phone,
        reducedMotion: 'reduce',
        ...(club.server && UNCOMPRESSED),
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on('console', (line) => {
        if (line.type() === 'error' && !NOISE.test(line.text())) faults.push(line.text());
      });
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== '127.0.0.1') faults.push(request.url());
      });
      await Promise.all([wireNetwork(context), watchStorage(context)]);
      if (club.clock?.frozenAt) await context.clock.setSystemTime(club.clock.frozenAt);
      const page = await context.newPage();
      if (person) await signIn(page, club.url, person);
      await page.goto(`${club.url}/app${link}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
