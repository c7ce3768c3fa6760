import {
  ask,
  ODD_TEXT,
  phonePhoto,
  read,
  subjects,
  write,
} from '../../apps/api/test/contact/fixtures.js';
import { clubForFile, cutOff, expect, look, loseAnswer, tablet, test } from '../support/journey.js';
import { button } from '../support/steps.js';
import { addPhoto, bubble, isOnDisk, messageBox, secondTapHits, send } from './support.js';

const SATURDAY_NIGHT = '2027-01-09T01:30:00+01:00';
const club = clubForFile({ now: SATURDAY_NIGHT });

test.beforeEach(() => club.sql('DELETE FROM threads'));

test('a question reaches the desk, and the answer comes back', async ({ open }) => {
  const ana = await club.member({ lastName: 'Lefèvre', validUntil: '2027-12-31' });
  const [ada, bob] = [await club.admin(), await club.admin({ firstName: 'Bob' })];
  const hours = [
    { day: 1, open: '06:30', close: '22:00' },
    { day: 5, open: '18:00', close: '01:00' },
  ];
  await ada.patch('/club', { hours }).expect(200);
  const { body: type } = await ada.post('/class-types', { name: 'Yoga' }).expect(201);
  const { body: session } = await ada
    .post('/sessions', { classTypeId: type.id, startAt: '2027-01-11T18:30:00+01:00' })
    .expect(201);
  await ana.post(`/sessions/${session.id}/bookings`).expect(201);

  const desk = await open(club, ada, '/manage', tablet);
  await test.step('the desk prepares its answers', async () => {
    await button(desk, 'Common questions').click();
    await button(desk, 'Add a question').click();
    await desk.getByRole('textbox', { name: 'Question' }).fill('Do you lend mats?');
    await desk.getByRole('textbox', { name: 'Answer' }).fill('They hang by the studio door.');
    await button(desk, 'Save').click();
    await button(desk, /Do you lend mats/).click();
    await look(desk, 'contact/manage-faq');
    await button(desk, 'Back').click();
    await button(desk, 'Saved replies').click();
    await button(desk, 'Add a reply').click();
    await desk.getByRole('textbox', { name: 'Title' }).fill('Replaced');
    await desk.getByRole('textbox', { name: 'Text' }).fill('Thanks, {name}. We will replace it.');
    await button(desk, 'Save').click();
    await expect(button(desk, /Replaced/)).toBeVisible();
    await desk.goto(`${club.url}/app/messages`);
    await expect(desk.getByText('Nobody is waiting')).toBeVisible();
    await look(desk, 'contact/inbox-empty');
  });

  const member = await open(club, ana, `/sessions/${session.id}`);
  await test.step('she asks about a class, with a photo', async () => {
    await button(member, /Ask the club/).click();
    await expect(member.getByRole('status').getByText('Opens Monday 06:30')).toBeVisible();
    await member.getByRole('radio', { name: 'Equipment problem' }).click();
    await member.getByLabel('Subject').fill('Torn mat');
    await button(member, 'Do you lend mats?').click();
    await expect(member.getByText('They hang by the studio door.')).toBeVisible();
    await look(member, 'contact/new');
    await addPhoto(member, Buffer.alloc(15 * 1024 * 1024 + 1));
    await expect(member.getByText('This picture is larger than 15 MB.')).toBeVisible();
    await member.route('**/thread-photos', (route) => route.abort(), { times: 1 });
    await addPhoto(member, await phonePhoto());
    await expect(member.getByText('The photo was not uploaded')).toBeVisible();
    await button(member, 'Try again').click();
    await expect(button(member, 'Remove the photo')).toBeVisible();
    await send(member, ODD_TEXT);
    await expect(bubble(member, 'Très bien')).toContainText('Sent');
  });

  await test.step('the desk finds it, as she typed it', async () => {
    await expect(desk.getByRole('tab', { name: /Messages/ })).toContainText('1');
    await desk.getByRole('checkbox', { name: 'Mine' }).click();
    await button(desk, 'Show all').click();
    await button(desk, 'Topic').click();
    await desk.getByRole('radio', { name: 'Suggestion' }).click();
    await button(desk, 'Show all').click();
    await desk.getByRole('searchbox').fill('_');
    await expect(desk.getByText('No conversation matches')).toBeVisible();
    await desk.getByRole('searchbox').fill("LEFEVRE it's %");
    let showPanel: () => void;
    const panel = new Promise<void>((resolve) => (showPanel = resolve));
    await desk.route('**/threads/*/member', (route) => panel.then(() => route.fallback()));
    await button(desk, /Torn mat.*Waiting/).click();
    const closeBeforePanel = await button(desk, 'Close').boundingBox();
    showPanel();
    await desk.getByRole('searchbox').clear();
    for (const page of [desk, member]) {
      expect(await page.getByRole('log').getByText('Très bien').innerText()).toBe(ODD_TEXT);
      await expect(bubble(page, 'Très bien').locator('img')).toHaveJSProperty(
        'naturalHeight',
        1600,
      );
    }
    await expect(button(desk, /Valid until 31 Dec 2027.*Yoga · Mon 11 Jan, 18:30/)).toBeVisible();
    expect(await button(desk, 'Close').boundingBox()).toEqual(closeBeforePanel);
    await expect(desk.getByRole('log').getByRole('button', { name: /Yoga/ })).toBeVisible();
    await expect(bubble(member, 'Très bien')).toContainText('Seen');
  });

  await test.step('a note, an assignment, and a reply that a colleague gets ahead of', async () => {
    await desk.getByRole('tab', { name: 'Internal note' }).click();
    await desk.getByLabel('Note for admins').fill('Third mat this month');
    await button(desk, 'Save the note').click();
    await button(desk, 'Assign').click();
    await desk.getByRole('radio', { name: /Bob/ }).click();
    await expect(button(desk, 'With Bob')).toBeVisible();
    await button(desk, 'Saved replies').click();
    await button(desk, /Replaced/).click();
    await expect(messageBox(desk)).toHaveValue('Thanks, Ana. We will replace it.');

    const [thread] = await club.sql('SELECT id FROM threads');
    await write(bob, thread, 'Which studio?').expect(201);
    await expect(desk.getByText('Bob wrote while you were typing')).toBeVisible();
    await look(desk, 'contact/inbox');
    await button(desk, 'Send').click();
    await expect(desk.getByRole('dialog')).toContainText('Which studio?');
    expect((await read(ana, thread)).messages).toHaveLength(2);
    await button(desk, 'Send anyway').click();
    await expect(bubble(member, 'We will replace it')).toContainText('Ada from the club');
    await expect(bubble(desk, 'We will replace it')).toContainText('Seen');
    await expect(bubble(desk, 'Third mat')).toContainText('Internal note');
    await expect(member.getByText('Third mat')).toHaveCount(0);
  });

  await test.step('she closes it, says that it helped, and writes again', async () => {
    await button(member, 'That’s solved').click();
    await member.getByRole('radio', { name: 'Yes' }).click();
    await expect(desk.getByRole('group', { name: 'Said it helped: 100%' })).toBeVisible();
    await look(member, 'contact/closed');
    await send(member, 'Studio 2, by the way');
    await expect(desk.getByRole('group', { name: 'Open now: 1' })).toBeVisible();
    await expect(bubble(desk, 'Studio 2')).toBeVisible();
    expect(await secondTapHits(button(desk, 'Close'), 'Reopen')).toBe(false);
    await expect(member.getByText('Equipment problem · Closed')).toBeVisible();
  });

  await test.step('the desk writes first, and the notice leads her there', async () => {
    await button(member, 'Back').click();
    await button(desk, 'Write to a member').click();
    await desk.getByRole('radio', { name: /Ana Lefèvre/ }).click();
    await desk.getByLabel('Subject').fill('Your scarf');
    await send(desk, 'It is at the desk.');
    await button(member, /Reply from the club: Your scarf/).click();
    await expect(bubble(member, 'It is at the desk.')).toBeVisible();
  });
});

test('nothing that she writes is lost, and nothing arrives twice', async ({ open }) => {
  const [ana, ada] = [await club.member(), await club.admin()];
  const page = await open(club, ana, '/club');
  const restartAfter = async (typed: string) => {
    await expect.poll(() => isOnDisk(page, typed)).toBe(true);
    await look(page, 'contact/failed');
    await page.reload();
  };

  await button(page, 'My messages').click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await look(page, 'contact/threads-empty');
  await button(page, 'Write to the club').click();
  await page.getByLabel('Subject').fill('s'.repeat(151));
  await send(page, 'Is the sauna open?');
  await expect(page.getByText('Use at most 150 characters.')).toBeVisible();
  await page.getByLabel('Subject').fill('Sauna');
  await button(page, 'Back').click();
  await button(page, 'Write to the club').click();

  await loseAnswer(page, `${club.url}/threads`);
  await button(page, 'Send').click();
  await expect(button(page, 'Try again')).toBeVisible();
  await restartAfter('Is the sauna open?","id"');
  await expect(messageBox(page)).toHaveValue('Is the sauna open?');
  await button(page, 'Send').click();
  await expect(bubble(page, 'Is the sauna open?')).toHaveCount(1);
  expect(await subjects(ana)).toEqual(['Sauna']);

  const reconnect = await cutOff(page);
  await send(page, 'And the pool?');
  await expect(bubble(page, 'And the pool?')).toContainText("Not sent · You're offline");
  await messageBox(page).fill('Half a thought');
  await restartAfter('Half a thought');
  await expect(bubble(page, 'Is the sauna open?')).toBeVisible();
  await expect(bubble(page, 'And the pool?')).toContainText('Not sent');
  await expect(messageBox(page)).toHaveValue('Half a thought');

  const [thread] = await club.sql('SELECT id FROM threads');
  const stored = async () => (await read(ada, thread)).messages.map(({ body }) => body);
  await page.route('**/messages', (route) => route.continue());
  await loseAnswer(page, '**/messages');
  await button(page, 'Try again').click();
  await expect(bubble(page, 'And the pool?')).toContainText("You're offline");
  expect(await stored()).toHaveLength(2);
  await button(page, 'Try again').click();
  await expect(bubble(page, 'And the pool?')).toContainText('Sent');
  expect(await stored()).toEqual(['Is the sauna open?', 'And the pool?']);
  await reconnect();

  const heightOf = async (text: string) => {
    await messageBox(page).fill(text);
    return (await messageBox(page).boundingBox()).height;
  };
  const twoLines = await heightOf('1\n2');
  expect(await heightOf('1\n2\n3\n4')).toBeGreaterThan(twoLines);
  expect(await heightOf('1\n2')).toBe(twoLines);
  await messageBox(page).fill('long '.repeat(1001));
  await expect(page.getByText(/Use at most 5,?000 characters/)).toBeVisible();
  for (let count = 3; count <= 30; count += 1) {
    await write(ana, thread, `Question ${count}`).expect(201);
    await write(ada, thread, `Answer ${count}`).expect(201);
  }
  await send(page, 'One too many');
  await expect(page.getByText('You can send 30 messages an hour.')).toBeVisible();
  await expect(messageBox(page)).toHaveValue('One too many');
  await expect(bubble(page, 'Answer 30')).toBeInViewport();
  await look(page, 'contact/limit');
  await expect(async () => {
    await page.getByRole('log').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(bubble(page, 'Is the sauna open?')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await page.goto(`${club.url}/app/threads`);
  await expect(button(page, /Sauna.*Draft/)).toBeVisible();
  await ask(ada, { userId: ana.id, subject: 'Your scarf' });
  await expect(button(page, /Your scarf.*Answered.*Unread/)).toBeVisible();
});

test('an ending card and a member record each open the form with their context', async ({
  open,
}) => {
  const ana = await club.member({ lastName: 'Lee', validUntil: '2027-01-15' });
  const member = await open(club, ana, '/card');
  await button(member, 'Contact the club').click();
  await expect(member.getByRole('radio', { name: 'Membership' })).toBeChecked();
  await member.getByLabel('Subject').fill('Renewal');
  await loseAnswer(member, `${club.url}/threads`);
  await send(member, 'One more year');
  await expect(button(member, 'Try again')).toBeVisible();
  await send(member, 'Two more years');
  await expect(member.getByText('The change is not sent yet.')).toBeVisible();
  await expect(member.getByRole('log')).toContainText('Last valid day: 15 Jan 2027');
  await expect(bubble(member, 'One more year')).toBeVisible();
  await expect(messageBox(member)).toHaveValue('Two more years');

  const loseNewThread = async (subject: string) => {
    await button(member, 'Write to the club').click();
    await expect(messageBox(member)).toHaveValue('');
    await member.getByLabel('Subject').fill(subject);
    await loseAnswer(member, `${club.url}/threads`);
    await send(member, `${subject}? `);
    await expect(button(member, 'Try again')).toBeVisible();
  };
  await test.step('a question that she finds has arrived leaves the form', async () => {
    await member.goto(`${club.url}/app/threads`);
    await loseNewThread('Towels');
    await button(member, 'Back').click();
    await button(member, /Towels/).click();
    await expect(bubble(member, 'Towels?')).toBeVisible();
    await button(member, 'Back').click();
  });
  await test.step('one that she rewrites whole after a lost answer is a new one', async () => {
    await loseNewThread('Sauna');
    await member.getByLabel('Subject').fill('Pool');
    await send(member, 'Is it heated?');
    await expect(member.getByRole('article')).toHaveText([/Is it heated/]);
  });

  const desk = await open(club, await club.admin(), `/members/${ana.membershipId}`);
  await button(desk, 'Write to Ana Lee').click();
  await desk.getByLabel('Subject').fill('Your locker');
  await send(desk, 'Please empty it.');
  await expect(bubble(desk, 'Please empty it.')).toContainText('Sent');
  expect(await subjects(ana)).toEqual(['Your locker', 'Pool', 'Sauna', 'Towels', 'Renewal']);

  await desk.goto(`${club.url}/app/threads/${ana.id}`);
  await expect(desk.getByText('This is no longer available')).toBeVisible();
  await expect(button(desk, 'Go back')).toBeVisible();
});
