import { clubForFile, cutOff, expect, look, test } from '../support/journey.js';
import { field, fill, press, sees } from '../support/steps.js';

const club = clubForFile();

async function pickMember(page, label, name) {
  await press(page, new RegExp(`^${label}`));
  await page.getByRole('dialog').getByRole('searchbox').fill(name);
  await page.getByRole('radio', { name }).click();
}

test('she shares her code, a friend signs up with it, and the club rewards her', async ({
  open,
}) => {
  const admin = await club.admin();
  const maya = await club.member({ firstName: 'Maya', lastName: 'Laurent' });
  await club.member({ firstName: 'Ben', lastName: 'Okafor' });
  const nora = {
    memberNo: '0042',
    email: 'nora@list.example',
    firstName: 'Nora',
    lastName: 'Haddad',
  };
  await admin.post('/memberships', { ...nora, validUntil: '2099-12-31' }).expect(201);

  const desk = await open(club, admin, '/manage');
  await press(desk, 'Referral rules');
  await press(desk, 'New rule');
  await fill(desk, {
    Reward: 'A towel',
    'How it is earned': 'For each friend who joins for a year.',
  });
  await press(desk, 'Save');
  await press(desk, /^A towel/);
  await fill(desk, { Reward: 'One month free' });
  await press(desk, 'Save');
  await sees(desk, 'One month free');
  await look(desk, 'referrals/rules', { staff: true });
  await press(desk, 'Back');
  await press(desk, 'Referrals');
  await sees(desk, 'Nothing to confirm');

  const page = await open(club, maya, '/club', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await press(page, /^Refer a friend.*One month free/);
  await sees(page, 'No referrals yet');
  await look(page, 'referrals/empty');
  await press(page, 'Share my code');
  await sees(page, 'Invitation copied');
  const invitation = await page.evaluate(() => navigator.clipboard.readText());
  const [, link, code] = invitation.match(/\/app(\/sign-up\?referralCode=(\w+))$/);
  await sees(page, code);

  const friend = await open(club, null, link);
  await expect(friend.getByLabel('Referral code')).toHaveValue(code);
  await fill(friend, {
    'Membership number': '0042',
    'E-mail': nora.email,
    Password: 'first password',
  });
  await press(friend, 'Continue');
  await fill(friend, { 'Six-digit code': (await club.nextMail(nora.email)).code });
  await press(friend, 'Create account');
  await sees(page, 'Nora Haddad');
  await sees(page, 'Pending');

  await press(desk, 'New referral');
  await pickMember(desk, 'New member', 'Maya Laurent');
  await fill(desk, { 'Referral code': code.toLowerCase() });
  await press(desk, 'Save');
  await sees(desk, 'Members cannot refer themselves.');
  await look(desk, 'referrals/form');
  await pickMember(desk, 'Or pick the member', 'Maya Laurent');
  await press(desk, 'Save');
  await sees(desk, 'Enter the code or pick the member, but not both.');
  await press(desk, 'Clear Or pick the member');
  await press(desk, 'Save');
  await sees(desk, 'Members cannot refer themselves.');
  await pickMember(desk, 'New member', 'Ben Okafor');
  await field(desk, 'Referral code').clear();
  await pickMember(desk, 'Or pick the member', 'Maya Laurent');
  await press(desk, 'Save');
  await sees(page, 'Ben Okafor');
  await look(desk, 'referrals/manage', { staff: true });

  await press(desk, /Nora Haddad/);
  await press(desk, 'Confirm referral');
  await sees(page, 'Confirmed');
  await desk.getByRole('tab', { name: 'Confirmed' }).click();
  await press(desk, /Nora Haddad/);
  await press(desk, 'One month free');
  await look(desk, 'referrals/reward');
  await press(desk, 'Mark as rewarded');
  await sees(page, 'For referring Nora Haddad');

  const german = await open(club, maya, '/referral', { locale: 'de-DE' });
  await sees(german, 'Belohnt');
  await look(german, 'referrals/german');

  await desk.getByRole('tab', { name: 'Pending' }).click();
  await press(desk, /Ben Okafor/);
  await press(desk, 'Remove referral');
  await press(desk.getByRole('dialog', { name: 'Remove this referral?' }), 'Remove referral');
  await expect(page.getByText('Ben Okafor')).toHaveCount(0);

  await cutOff(page);
  await page.reload();
  await sees(page, code);
  await sees(page, 'Rewarded');
  await look(page, 'referrals/rewarded');
});
