import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const ODD_TEXT =
  'Très bien 🏋️‍♀️\nمرحبا بالنادي\n\n<img src=x onerror="alert(1)"> it\'s 100% & more';

/** As a phone takes it: large, lying on its side, and with the place in it. */
export const phonePhoto = () =>
  sharp({ create: { width: 3200, height: 2400, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' } })
    .jpeg()
    .toBuffer();

export async function ask(person, fields = {}) {
  const thread = { id: randomUUID(), subject: 'Towels', body: 'Do you lend them?', ...fields };
  return (await person.post('/threads', thread).expect(201)).body;
}

export const write = (person, thread, body: string, fields = {}) =>
  person.post(`/threads/${thread.id}/messages`, { id: randomUUID(), body, ...fields });

export const read = async (person, thread, query = {}) =>
  (await person.get(`/threads/${thread.id}`).query(query).expect(200)).body;

/** Every page of a list of threads, two at a time. */
export async function subjects(person, query = {}) {
  const found = [];
  let cursor;
  do {
    const { body } = await person
      .get('/threads')
      .query({ ...query, limit: 2, cursor })
      .expect(200);
    found.push(...body.items.map(({ subject }) => subject));
    cursor = body.next;
  } while (cursor);
  return found;
}
