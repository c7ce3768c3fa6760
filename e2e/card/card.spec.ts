import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { cameraForFile } from '../support/fake-camera.js';
import { clubForFile, cutOff, demoPerson, expect, look, tablet, test } from '../support/journey.js';
import { button, confirm } from '../support/steps.js';
import { codeOn, decode, scan } from './read-card.js';

// A Wednesday.
const NOON = '2027-01-13T12:00:00+01:00';
const camera = cameraForFile();
const club = clubForFile({ demo: true, now: NOON });

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Sets the server's clock and the phone's, and starts the app anew. */
async function restartAt(page: Page, time: string) {
  await club.clock.set(time);
  await page.clock.setSystemTime(time);
  await page.reload();
}

async function expectVerdict(till: Page, link: string, verdict: string) {
  await till.goto(link);
  await expect(till.getByRole('heading', { level: 1 })).toHaveText(verdict);
}

test.use({ viewport: { width: 390, height: 844 }, locale: 'en-GB' });
test.beforeEach(() => club.clock.set(NOON));

test('a member finds an offer, a till redeems it, and her card works three days offline', async ({
  open,
  page: till,
}) => {
  const page = await open(club, demoPerson('member'), '/home', {
    viewport: { width: 360, height: 740 },
  });
  await button(page, 'Member card').click();
  const link = await scan(page);
  expect(link).toMatch(new RegExp(`^${club.url}/c/[a-z]{32}$`));
  await expect(page.getByRole('timer')).not.toHaveText(await page.getByRole('timer').innerText());
  await look(page, 'card/card');

  await expectVerdict(till, link, 'Valid');
  await expect(till.getByText('Maya L.')).toBeVisible();
  await till.goto(`${club.url}/till/demo1`);
  await till.getByLabel('PIN').fill('111111');
  await button(till, 'Sign in').click();
  await expect(till.getByRole('alert')).toContainText('This is not the PIN');
  await look(till, 'card/till-pin');
  await till.getByLabel('PIN').fill('246 810');
  await button(till, 'Sign in').click();
  await expect(till.getByText('This till is ready')).toBeVisible();

  await page.getByRole('radio', { name: 'Food & drink' }).click();
  await expect(button(page, /Cadence/)).toBeHidden();
  await page.getByRole('searchbox').fill('shoes');
  await button(page, 'Show all partners').click();
  await button(page, /Still Water/).scrollIntoViewIfNeeded();
  await page.getByRole('searchbox').fill('JUICE first');
  await expect(button(page, /Écluse/)).toBeHidden();
  await button(page, /Green Press/).click();
  await look(page, 'card/partner');
  await button(page, /Your first juice/).click();
  await expect(shown(page, 'Show this card at the till.')).toBeVisible();
  await look(page, 'card/offer');

  await till.goto(await scan(page));
  await till.locator('section', { hasText: 'Your first juice' }).getByRole('button').click();
  await expect(till.getByRole('status')).toContainText('Redeemed at 12:00');
  await look(till, 'card/till-redeemed');
  await expect(page.getByRole('dialog', { name: 'Offer redeemed' })).toContainText('Green Press');
  await confirm(page, 'Done');
  await expect(shown(page, 'Already used')).toBeVisible();
  await page.goto(`${club.url}/app/card`);
  await button(page, 'Used offers').click();
  await expect(shown(page, 'Your first juice is on us')).toBeVisible();
  await look(page, 'card/used');
  await button(page, 'Back').click();

  const reconnect = await cutOff(page);
  await restartAt(page, '2027-01-16T12:00:00+01:00');
  await expect(button(page, /Align Physio/)).toBeVisible();
  await expectVerdict(till, await scan(page), 'Valid');
  await expectVerdict(till, link, 'Not recognised');

  await restartAt(page, '2027-01-21T12:00:00+01:00');
  await expect(shown(page, /Today's code is not on this device/)).toBeVisible();
  await look(page, 'card/offline');
  await reconnect();
  await page.reload();
  const beforeReset = await scan(page);
  await button(page, 'Reset card').click();
  await confirm(page, 'Reset card');
  await expect(shown(page, 'The card has been reset')).toBeVisible();
  await expectVerdict(till, beforeReset, 'Not recognised');
  await expectVerdict(till, await scan(page), 'Valid');
});

test("the card expires at the club's midnight, offline and abroad, and a renewal shows at once", async ({
  open,
}) => {
  const [ana, admin] = await Promise.all([club.member({ validUntil: '2027-01-13' }), club.admin()]);
  const page = await open(club, ana, '/card', { timezoneId: 'America/Los_Angeles' });
  await restartAt(page, '2027-01-13T23:59:00+01:00');
  await expect(codeOn(page)).toBeVisible();
  await expect(shown(page, 'Your membership ends tonight')).toBeVisible();

  const reconnect = await cutOff(page);
  await club.clock.set('2027-01-14T00:01:00+01:00');
  await page.clock.fastForward('02:00');
  await expect(shown(page, 'Expired')).toBeVisible();
  await expect(codeOn(page)).toBeHidden();

  await reconnect();
  await page.reload();
  await expect(shown(page, 'Expired')).toBeVisible();
  await expect(codeOn(page)).toBeHidden();
  await expect(button(page, 'Contact the club')).toBeVisible();
  await look(page, 'card/expired');

  await admin.patch(`/memberships/${ana.membershipId}`, { validUntil: '2027-01-24' }).expect(200);
  await expect(codeOn(page)).toBeVisible();
  await expect(shown(page, 'Your membership ends in 10 days')).toBeVisible();
  await button(page, 'Contact the club').click();
  await expect(page.getByRole('radio', { name: 'Membership' })).toBeChecked();
});

test('the desk finds members by camera, scanner and name, marks attendance and resets a card', async ({
  open,
}) => {
  const [ana, admin] = await Promise.all([club.member({ lastName: 'Duarte' }), club.admin()]);
  const classTypeId = (await admin.post('/class-types', { name: 'Lunch Ride' }).expect(201)).body
    .id;
  const session = {
    classTypeId,
    startAt: '2027-01-13T12:15:00+01:00',
    room: 'Loft',
    coachName: 'Sam',
  };
  const { id } = (await admin.post('/sessions', session).expect(201)).body;
  await ana.post(`/sessions/${id}/bookings`).expect(201);
  const link = `${club.url}/c/${(await ana.get('/card')).body.cardToken}`;

  await camera.show(link);
  const page = await open(club, admin, '/today', { permissions: ['camera'] });
  await button(page, 'Scan a card').click();
  await expect(page.getByRole('heading', { name: 'Ana Duarte' })).toBeVisible();
  await look(page, 'card/desk', { staff: true });
  const mark = await button(page, 'Mark attended').boundingBox();
  await button(page, 'Mark attended').click();
  const undo = await button(page, 'Undo').boundingBox();
  expect(undo.y + undo.height, 'a double tap cannot reach Undo').toBeLessThanOrEqual(mark.y);
  await look(page, 'card/desk-attended');
  expect((await ana.get('/bookings')).body.items).toMatchObject([{ status: 'attended' }]);

  await page.keyboard.type(`${club.url}/c/${'b'.repeat(32)}\n`);
  await expect(page.getByRole('heading', { name: 'Not recognised' })).toBeVisible();
  await page.keyboard.type(link.toUpperCase());
  await expect(page.getByRole('heading', { name: 'Ana Duarte' })).toBeVisible();

  await page.getByRole('searchbox').fill('navarro');
  await expect(button(page, /Eli Navarro/)).toBeVisible();
  await button(page, /Eli Navarro/).click();
  await expect(shown(page, 'Ended on 1 Jan 2027')).toBeVisible();

  await page.goto(`${club.url}/app/members/${ana.membershipId}`);
  await button(page, /^Reset card/).click();
  await confirm(page, 'Reset card');
  await expect.poll(async () => (await fetch(link)).status).toBe(404);
});

test('an admin adds a partner, prints its instructions and exports the redemptions', async ({
  open,
  page: till,
}) => {
  const page = await open(club, demoPerson('admin'), '/manage/partners');
  await button(page, 'Add partner').click();
  await page.getByLabel('Name', { exact: true }).fill('Bike <b>Shed</b>');
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByLabel('Your own category').fill('Cycling');
  const upload = async (buffer: Buffer) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Upload a picture').click(),
    ]);
    await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  };
  await upload(Buffer.from('not a picture'));
  await expect(shown(page, 'Choose a JPEG, PNG or WebP picture.')).toBeVisible();
  await page.getByLabel('Website').fill('bikeshed.example');
  await page.getByLabel('Offer', { exact: true }).fill('A free brake check');
  await page.getByRole('radio', { name: 'Per month' }).click();
  await page.getByLabel('How many times').fill('2');

  let finishUpload: () => void;
  const held = new Promise<void>((resolve) => (finishUpload = resolve));
  await page.route('**/media', (route) => held.then(() => route.continue()));
  await upload(
    await sharp({ create: { width: 90, height: 60, channels: 3, background: 'teal' } })
      .png()
      .toBuffer(),
  );
  await expect(button(page, 'Stop the upload')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Wait until the upload has finished.')).toBeVisible();
  await look(page, 'card/uploading');
  finishUpload();
  await expect(button(page, 'Remove: Logo')).toBeVisible();
  await button(page, 'Save').click();

  await expect(shown(page, 'Cycling')).toBeVisible();
  await button(page, 'Make a PIN').click();
  const [pin] = /\d{6}/.exec(await page.getByRole('status', { name: 'PIN' }).innerText());
  await look(page, 'card/manage-partner');
  await button(page, 'Print the instructions').click();
  const sheet = page.frameLocator('iframe[name=print]');
  await expect(sheet.locator('body')).toContainText(['Bike <b>Shed</b>']);
  await expect(sheet.locator('ul')).toContainText('Twice a month');
  await expect(sheet.locator('footer')).toContainText(pin);
  const image = await sheet.locator('img').getAttribute('src');
  await till.goto(await decode(Buffer.from(image.split(',')[1], 'base64')));
  await till.getByLabel('PIN').fill(pin);
  await button(till, 'Sign in').click();
  await expect(till.getByText('This till is ready')).toBeVisible();

  await page.setViewportSize(tablet.viewport);
  await page.goto(`${club.url}/app/manage/partners`);
  await button(page, /Bike/).click();
  await expect(shown(page, '1 browser signed in')).toBeVisible();
  await button(page, 'Add offer').click();
  await page.getByLabel('Offer', { exact: true }).fill('10% off lights');
  await page.getByLabel('Last day').fill('2027-02-28');
  await button(page, 'Save').click();
  await expect(button(page, /10% off lights/)).toContainText('Until 28 Feb 2027');
  await page.getByRole('switch', { name: 'Active' }).click();
  await expect(button(page, /Bike/)).toContainText('Switched off');
  await look(page, 'card/manage-partners');

  await page.goto(`${club.url}/app/manage/redemptions`);
  await page.getByRole('radio', { name: '2026' }).click();
  await expect(shown(page, 'December 2026')).toBeVisible();
  await look(page, 'card/report');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export as CSV').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFMonth,Partner,Offer.+\r\n2026-12,/,
  );
});
