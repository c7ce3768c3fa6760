import { clubForFile, cutOff, expect, look, test } from '../support/journey.js';
import { field } from '../support/steps.js';

const SATURDAY_NIGHT = '2027-01-09T00:30:00+01:00';
const club = clubForFile({ now: SATURDAY_NIGHT });

test('an admin describes the club, and a member sees it at once and offline', async ({ open }) => {
  const member = await open(club, await club.member(), '/card', {
    userAgent: 'Mozilla/5.0 (Windows NT 10.0; Win64; x64)',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(member.getByText('No partners yet')).toBeVisible();
  await member.goto(`${club.url}/app/club/info`);
  await expect(member.getByText('Nothing here yet')).toBeVisible();
  await club.insert('closures', [
    { date: '2027-02-01', lastDate: '2027-02-03', reason: 'New showers' },
  ]);

  const admin = await open(club, await club.admin(), '/manage');
  const save = admin.getByRole('button', { name: 'Save' });
  await admin.getByRole('button', { name: 'Club information' }).click();
  await field(admin, 'Club name').fill('Iron Works');
  await field(admin, 'Address').fill('4 Forge Lane\n69001 Lyon');
  await field(admin, 'Phone').fill('04 65 71 12 34');
  await field(admin, 'E-mail').fill('desk@iron.example');
  await look(admin, 'club/details', { staff: true });
  await save.click();

  await admin.getByRole('button', { name: 'Opening hours' }).click();
  const setPeriod = async (period: string, opens: string, closes: string) => {
    await admin.getByLabel(`${period}: opens`).fill(opens);
    await admin.getByLabel(`${period}: closes`).fill(closes);
  };
  await admin.getByRole('switch', { name: 'Monday' }).click();
  await setPeriod('Monday, period 1', '06:30', '13:00');
  await admin.getByRole('button', { name: 'Add hours' }).click();
  await setPeriod('Monday, period 2', '12:00', '22:00');
  await expect(admin.getByText('These hours begin before the previous ones end.')).toBeVisible();
  await look(admin, 'club/hours', { staff: true });
  await setPeriod('Monday, period 2', '16:00', '22:00');
  await admin.getByRole('button', { name: 'Same as Monday' }).click();
  await admin.getByRole('switch', { name: 'Friday' }).click();
  await setPeriod('Friday, period 1', '18:00', '01:00');
  await save.click();

  await expect(member.getByRole('heading', { name: 'Iron Works' })).toBeVisible();
  await expect(member.getByRole('status').getByText('Open until 01:00')).toBeVisible();
  await expect(member.getByText('06:30 – 13:00 16:00 – 22:00')).toHaveCount(2);
  await expect(member.getByText('New showers')).toBeVisible();
  await look(member, 'club/info');

  await cutOff(member);
  await member.clock.setSystemTime('2027-01-09T01:00:00+01:00');
  await member.reload();
  await expect(member.getByRole('status').getByText('Opens Monday 06:30')).toBeVisible();
  await expect(member.getByRole('button', { name: '04 65 71 12 34' })).toBeVisible();

  await member.getByRole('button', { name: '4 Forge Lane' }).click();
  await expect(member.getByText('Copied to the clipboard')).toBeVisible();
  expect(await member.evaluate(() => navigator.clipboard.readText())).toBe(
    '4 Forge Lane, 69001 Lyon',
  );
});
