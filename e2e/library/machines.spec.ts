import jsQR from 'jsqr';
import sharp from 'sharp';
import { exerciseIdOf } from '../../apps/api/src/library/content/index.js';
import { cameraForFile } from '../support/fake-camera.js';
import { clubForFile, cutOff, expect, look, loseAnswer, tablet, test } from '../support/journey.js';
import { field, heading } from '../support/steps.js';

const club = clubForFile();
const camera = cameraForFile();
const withCamera = { permissions: ['camera'] };

const button = (page, name) => page.getByRole('button', { name });

async function addMachine(name, more = {}) {
  const admin = await club.admin();
  const sheet = {
    name,
    howTo: 'Set the seat.\nChoose a weight.',
    why: 'It is easy to learn.',
    ...more,
  };
  return (await admin.post('/machines', sheet).expect(201)).body;
}

async function backToScan(page) {
  await button(page, /^Back$/).click();
  await page.getByRole('tab', { name: 'Train' }).click();
  await button(page, 'Scan a machine').click();
}

/** The labels of the page that went to the printer, with each code read from its picture. */
async function printedLabels(page, count) {
  const labels = page.frameLocator('iframe[name=print]').locator('figure');
  await expect(labels).toHaveCount(count);
  const read = async (label) => {
    const png = Buffer.from(
      (await label.locator('img').getAttribute('src')).split(',')[1],
      'base64',
    );
    const { data, info } = await sharp(png)
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const qrCode = jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
    return { name: await label.locator('h1').textContent(), qrCode };
  };
  return Promise.all((await labels.all()).map(read));
}

test('a printed label opens its machine, after a rename and offline', async ({ open }) => {
  await addMachine('Lat pulldown', { exerciseIds: [exerciseIdOf('lat-pulldown')] });
  const admin = await club.admin();
  const desk = await open(club, admin, '/manage', tablet);
  await button(desk, 'Machines').click();
  await button(desk, 'New machine').click();
  await field(desk, 'Name').fill('Sled <45°>');
  await desk.getByLabel('How to use it').fill('Load both sides.\n\nRelease the safety handles.');
  await desk.getByLabel('Why use it').fill('Strong legs, with your back supported.');
  await button(desk, 'Add exercises').click();
  await desk.getByRole('searchbox', { name: 'Search exercises' }).fill('press leg');
  await desk.getByRole('checkbox', { name: /^Leg press Quadriceps/ }).click();
  await look(desk, 'library/picker', { staff: true });
  await button(desk, 'Add 1 exercise').click();
  const upload = async (file) => {
    const choosing = desk.waitForEvent('filechooser');
    await button(desk, 'Upload a video').click();
    await (await choosing).setFiles(file);
  };
  await upload({ name: 'sled.png', mimeType: 'image/png', buffer: await desk.screenshot() });
  await expect(desk.getByText('Choose an MP4 or MOV video.')).toBeVisible();
  await upload('apps/api/dev/demo/media/squat.mp4');
  await expect(button(desk, /^Play video/)).toBeVisible();
  await loseAnswer(desk, `${club.url}/machines`);
  await button(desk, 'Save').click();
  await expect(desk.getByRole('alert')).toContainText("You're offline");
  await button(desk, 'Save').click();
  await expect(desk.getByLabel('Why use it')).toBeHidden();

  await button(desk, /^Sled/).click();
  await button(desk, 'Print label').click();
  const [label] = await printedLabels(desk, 1);
  expect(label.name).toBe('Sled <45°>');
  await look(desk, 'library/machine-form', { staff: true });
  await field(desk, 'Name').fill('Plate-loaded leg press');
  await button(desk, 'Save').click();
  await expect(button(desk, /^Plate-loaded/)).toBeVisible();
  await button(desk, 'Print all labels').click();
  const { items } = (await admin.get('/machines')).body;
  expect(items).toMatchObject(await printedLabels(desk, 2));

  await camera.show(label.qrCode);
  const page = await open(club, await club.member(), '/machines', withCamera);
  await expect(button(page, /^Plate-loaded leg press Quadriceps/)).toBeVisible();
  await look(page, 'library/machines');
  await cutOff(page);
  await backToScan(page);
  await expect(heading(page, 'Plate-loaded leg press')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([
    '1Load both sides.',
    '2Release the safety handles.',
  ]);
  await look(page, 'library/machine');
  await button(page, /^Play video/).click();
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(page.getByText('Strong legs, with your back supported.')).toBeVisible();

  await button(page, /^Leg press/).click();
  await expect(heading(page, 'Leg press')).toBeVisible();
  await button(page, /^Plate-loaded leg press/).click();
  await expect(heading(page, 'Plate-loaded leg press')).toBeVisible();
});

test('a scanner that did not load starts anew, and reads any other code', async ({ open }) => {
  await camera.show('Protein bar, 55 g');
  const page = await open(club, await club.member(), '/train', withCamera);
  await page.route(/zxing_reader/, (route) => route.abort(), { times: 1 });
  await button(page, 'Scan a machine').click();
  await button(page, 'Try again').click();
  await expect(page.getByRole('alert')).toContainText('Machine not found');
  await look(page, 'library/scan-unknown');
});

test('"Report a problem" writes to the desk about that machine', async ({ open }) => {
  const { id } = await addMachine('Rower');
  const page = await open(club, await club.member(), `/machines/${id}`);
  await button(page, 'Report a problem').click();
  await expect(page.getByRole('radio', { name: 'Equipment problem' })).toBeChecked();
  await page.getByLabel('Subject').fill('Frayed strap');
  await page.getByLabel('Message').fill('The left foot strap is about to tear.');
  await button(page, 'Send').click();
  await expect(heading(page, 'Frayed strap')).toBeVisible();

  const desk = await open(club, await club.admin(), '/messages');
  await button(desk, /Frayed strap/).click();
  await button(desk, /^Rower/).click();
  await expect(heading(desk, 'Rower')).toBeVisible();
});

test('with the camera denied she finds the machine by name, and adds it to her workout', async ({
  open,
}) => {
  await addMachine('Pec-deck', { exerciseIds: [exerciseIdOf('pec-deck-fly')] });
  const page = await open(club, await club.member());
  await button(page, /^Start a workout/).click();
  await button(page, /^Empty workout/).click();
  await expect(page.getByText('What comes first?')).toBeVisible();

  await backToScan(page);
  await button(page, 'Allow camera').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByText('Point the camera')).toBeHidden();
  await look(page, 'library/scan-denied');
  await button(page, 'Search by name').click();
  await page.getByRole('searchbox').fill('deck PEC');
  await button(page, /^Pec-deck/).click();
  await look(page, 'library/machine-in-workout');
  await button(page, 'Add to workout').click();
  await expect(heading(page, 'Pec deck fly')).toBeVisible();
  await expect(button(page, /^Log set/)).toBeVisible();
});
