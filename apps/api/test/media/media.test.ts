import { DAY } from '@spotset/core';
import { mediaAddressSchema, mediaKindOf, MEGABYTE } from '@spotset/core/media';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { DataSource } from 'typeorm';
import { describe, expect, test } from 'vitest';
import { Intake } from '../../src/media/intake.service.js';
import { PrivatePictures } from '../../src/media/private-pictures.service.js';
import { UnusedMedia } from '../../src/media/unused-media.service.js';
import { openClub } from '../support/club.js';

const club = await openClub();
const admin = await club.admin();
const incoming = join(club.settings.mediaDir, '.incoming');

const clip = await readFile(join(import.meta.dirname, '../../dev/demo/media/squat.mp4'));
const withBrand = (brand: string) => Buffer.from(clip).fill(brand, 8, 12);
/** As a phone takes it: large, lying on its side, and with the place in it. */
const photo = await sharp({
  create: { width: 3200, height: 2400, channels: 3, background: 'teal' },
})
  .withMetadata({ orientation: 6 })
  .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' } })
  .jpeg()
  .toBuffer();

const upload = (content: Buffer, name = 'file.mp4') =>
  admin.post('/media').attach('file', content, name);

const stored = async (content: Buffer) =>
  (await club.anonymous.get((await upload(content).expect(201)).body.url)).body;
const located = (name: string) => readFile(join(import.meta.dirname, `located-${name}`));

/** Sends only the beginning of a file that is said to have this many megabytes. */
function beginUpload(head: Buffer, megabytes: number) {
  const sending = request(`${club.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${admin.accessToken()}`,
      'Content-Type': 'multipart/form-data; boundary=cut',
      'Content-Length': megabytes * MEGABYTE,
    },
  }).on('error', () => undefined);
  sending.write('--cut\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n');
  sending.write(head);
  return sending;
}

describe('a video', () => {
  test('comes back whole, with or without its extension, and needs no sign-in', async () => {
    const { body: media } = await upload(clip).expect(201);
    expect(media).toMatchObject({ kind: 'video', contentType: 'video/mp4', size: clip.length });
    expect(mediaKindOf(mediaAddressSchema.parse(media.url))).toBe('video');

    for (const path of [media.url, `/media/${media.id}`]) {
      const { body } = await club.anonymous
        .get(path)
        .expect(200)
        .expect('Content-Type', 'video/mp4');
      expect(clip.equals(body)).toBe(true);
    }
  });

  test.each(['apple.mov', 'xyz.mov', 'loci.mp4', 'keys.mp4'])(
    'loses the place in located-%s, and nothing before its tags changes',
    async (name) => {
      const filmed = await located(name);
      const place = /\+48\.8584|loci/;
      expect(filmed.toString('latin1')).toMatch(place);

      const body = await stored(filmed);
      expect(body.toString('latin1')).not.toMatch(place);
      const tags = filmed.lastIndexOf('udta');
      expect(body).toEqual(
        Buffer.from(filmed)
          .fill(0, tags)
          .fill('free', tags, tags + 4),
      );
    },
  );

  describe('with a place in each sample of its second track', async () => {
    const subtitled = await located('track.mp4');
    const kind = subtitled.indexOf('sbtl');
    const withTrack = (type: string) => Buffer.from(subtitled).fill(type, kind, kind + 4);

    function withoutSamples(filmed: Buffer) {
      const erased = Buffer.from(filmed);
      const samples = [...filmed.toString('latin1').matchAll(/\0.\+48\.8584.+?\//gs)];
      expect(samples).toHaveLength(4);
      for (const { index, 0: text } of samples) erased.fill(0, index, index + text.length);
      return erased;
    }

    test.each(['meta', 'camm', 'sbtl', 'text', 'subt'])(
      'loses a track of kind %s, and no more',
      async (type) => {
        const expected = withoutSamples(withTrack(type));
        const track = subtitled.lastIndexOf('trak');
        const trackEnd = track - 4 + subtitled.readUInt32BE(track - 4);
        expected.fill(0, track, trackEnd).write('free', track);

        expect(await stored(withTrack(type))).toEqual(expected);
      },
    );

    test.each(['placed', 'relative', 'following'])(
      'loses those samples from %s fragments, and no more, even if it is cut short',
      async (layout) => {
        const filmed = await located(`fragments-${layout}.mp4`);
        const expected = withoutSamples(filmed);
        expect(await stored(filmed)).toEqual(expected);
        const cut = filmed.lastIndexOf('+48.8584') + 8;
        expect(await stored(filmed.subarray(0, cut))).toEqual(expected.subarray(0, cut));
      },
    );

    test('loses them after thousands of other boxes', async () => {
      const filmed = await located('fragments-relative.mp4');
      const at = filmed.indexOf('moof') - 4;
      const boxes = Buffer.alloc(8 * 10_001, '\0\0\0\x08wide');
      const long = Buffer.concat([filmed.subarray(0, at), boxes, filmed.subarray(at)]);
      expect((await stored(long)).equals(withoutSamples(long))).toBe(true);
    });

    test('as a WebM, has padding in place of those samples and its tags', async () => {
      const filmed = await located('track.webm');
      const expected = Buffer.from(filmed);
      const pad = (start: number, end: number) =>
        expected.fill(0, start, end).set([0xec, 1, 0, 0, 0, 0, 0, 0, end - start - 9], start);
      pad(filmed.lastIndexOf('1254c367', 'hex'), filmed.indexOf('1f43b675', 'hex'));
      for (const { index } of filmed.toString('latin1').matchAll(/\xa0.\xa1.\x82/gs)) {
        pad(index, index + 2 + filmed[index + 1] - 0x80);
      }
      expect(expected.includes('48.8584')).toBe(false);
      expect(await stored(filmed)).toEqual(expected);
    });

    test('is refused if damage hides where they lie', async () => {
      const firstChunk = subtitled.lastIndexOf('stco') + 12;
      const [pointingAway, cutShort] = [withTrack('meta'), withTrack('meta')];
      pointingAway.writeUInt32BE(0, firstChunk);
      cutShort.writeUInt32BE(2 ** 32 - 1, firstChunk - 4);
      const webm = await located('track.webm');
      webm[webm.lastIndexOf('1f43b675', 'hex')] = 0;
      for (const content of [pointingAway, cutShort, webm]) {
        expect((await upload(content).expect(422)).body.code).toBe('video_unreadable');
      }
      expect(await readdir(incoming)).toEqual([]);
    });
  });

  test('is served by ranges', async () => {
    const { url } = (await upload(clip)).body;
    const range = (bytes: string) => club.anonymous.get(url).set('Range', `bytes=${bytes}`);

    const middle = await range('100-199')
      .expect(206)
      .expect('Content-Range', `bytes 100-199/${clip.length}`);
    expect(middle.body).toEqual(clip.subarray(100, 200));
    expect((await range('-16').expect(206)).body).toEqual(clip.subarray(-16));
    await range(`${clip.length}-`).expect(416).expect('Content-Range', `bytes */${clip.length}`);
  });

  test.each([
    ['qt  ', 'video/quicktime'],
    ['mp42', 'video/mp4'],
    ['M4V ', 'video/x-m4v'],
  ])('of the brand "%s" is %s, whatever its name', async (brand, contentType) => {
    const { body } = await upload(withBrand(brand), 'notes.txt').expect(201);
    await club.anonymous.get(`/media/${body.id}`).expect(200).expect('Content-Type', contentType);
  });
});

test('a photo is turned upright, scaled down and stripped of its location', async () => {
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
  const { body: media } = await upload(photo, 'IMG_0001.JPG').expect(201);

  const { width, height, exif } = await sharp(
    (await club.anonymous.get(media.url)).body,
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
  expect(mediaKindOf(media.url)).toBe('image');
});

describe('refusals', () => {
  test.each([
    ['a web page', Buffer.from('<html><script>alert(1)</script>'), 415, 'media_unsupported'],
    [
      'a drawing',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      415,
      'media_unsupported',
    ],
    ['an empty file', Buffer.alloc(0), 415, 'media_unsupported'],
    ['a sound recording', withBrand('M4A '), 415, 'media_unsupported'],
    ['half a photo', photo.subarray(0, photo.length / 2), 422, 'picture_unreadable'],
  ])('%s leaves no file behind', async (_, content, status, code) => {
    const files = () => readdir(club.settings.mediaDir, { recursive: true });
    const before = await files();
    expect((await upload(content).expect(status)).body.code).toBe(code);
    expect(await files()).toEqual(before);
  });

  test.each([
    ['a video of 501 MB', clip, 501, { code: 'media_too_large', details: { maxMb: 500 } }],
    ['a picture of 41 MB', photo, 41, { code: 'picture_too_large', details: { maxMb: 40 } }],
    ['400 MB of something else', Buffer.alloc(8000, 'x'), 400, { code: 'media_unsupported' }],
  ])('%s is refused before it has been sent', async (_, head, megabytes, refusal) => {
    const sending = beginUpload(head, megabytes);
    const [response] = await once(sending, 'response');
    expect(await json(response)).toMatchObject(refusal);
    sending.destroy();
  });

  test('a request without a whole file is a 400', async () => {
    const cutShort =
      '--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
    await admin.post('/media', { file: 'a.mp4' }).expect(400);
    await admin.post('/media').type('form').send('file=a').expect(400);
    await admin.post('/media').field('file', 'a.mp4').expect(400);
    await admin.post('/media').type('multipart/form-data; boundary=cut').send(cutShort).expect(400);
  });

  test('only admins upload, and only uploads are served', async () => {
    await (await club.coach()).post('/media').attach('file', clip, 'a.mp4').expect(403);
    for (const name of [randomUUID(), '.incoming', 'a%00']) {
      expect((await club.anonymous.get(`/media/${name}`).expect(404)).body.code).toBe('not_found');
    }
  });
});

describe('an upload that never ends', () => {
  test('is removed when the sender hangs up', async () => {
    const sending = beginUpload(clip, 100);
    await expect.poll(() => readdir(incoming)).toHaveLength(1);
    sending.destroy();
    await expect.poll(() => readdir(incoming)).toEqual([]);
  });

  test('is removed a day after its server died', async () => {
    await writeFile(join(incoming, `${club.clock.now().getTime()}-${randomUUID()}`), clip);
    await club.app.get(Intake).removeAbandoned();
    expect(await readdir(incoming)).toHaveLength(1);
    await club.clock.advance(2 * DAY);
    await club.app.get(Intake).removeAbandoned();
    expect(await readdir(incoming)).toEqual([]);
  });
});

test('an upload is removed once no record has used it for thirty days', async () => {
  const [logo, replaced, video, neverSaved] = await Promise.all(
    Array.from({ length: 4 }, async () => (await upload(clip).expect(201)).body),
  );
  const unlisted = { url: `/media/${randomUUID()}.mp4` };
  await writeFile(join(club.settings.mediaDir, basename(unlisted.url)), clip);
  const partner = { name: 'Juice Bar', category: 'food', offers: [{ title: 'A juice' }] };
  const { id } = (await admin.post('/partners', { ...partner, logoUrl: replaced.url })).body;
  await admin
    .post('/machines', {
      name: 'Rower',
      howTo: 'Pull.',
      why: 'For stamina.',
      videoUrls: ['/media/other', `${club.url}/media/${video.id}`],
    })
    .expect(201);
  const servedAfter = async (days: number) => {
    await club.clock.advance(days * DAY);
    await club.app.get(UnusedMedia).remove();
    const files = [logo, video, unlisted, replaced, neverSaved];
    return Promise.all(files.map(async ({ url }) => (await club.anonymous.get(url)).status));
  };

  expect(await servedAfter(29)).toEqual([200, 200, 200, 200, 200]);
  await admin.patch(`/partners/${id}`, { logoUrl: logo.url }).expect(200);
  expect(await servedAfter(2)).toEqual([200, 200, 200, 200, 404]);
  expect(await servedAfter(40)).toEqual([200, 200, 200, 404, 404]);
});

describe('a private picture', () => {
  const pictures = club.app.get(PrivatePictures);
  const { manager } = club.app.get(DataSource);

  test('is cleaned, is never served as media, and goes with its owner', async () => {
    const ana = await club.member();
    const id = await pictures.keep(
      manager,
      ana.id,
      await pictures.prepare({ content: Readable.from(photo) }),
    );

    const { height, exif } = await sharp((await pictures.read(manager, id)).content).metadata();
    expect({ height, exif }).toEqual({ height: 1600, exif: undefined });
    await ana.get(`/media/${id}`).expect(404);
    await manager.delete('users', { id: ana.id });
    await expect(pictures.read(manager, id)).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    ['a video', [clip], 'picture_unsupported'],
    ['over 15 MB, unannounced', [photo, Buffer.alloc(15 * MEGABYTE)], 'picture_too_large'],
  ])('is refused if it is %s', async (_, chunks, code) => {
    await expect(pictures.prepare({ content: Readable.from(chunks) })).rejects.toMatchObject({
      body: { code },
    });
  });
});
