import { expect, test } from 'vitest';
import { readSettings } from '../../src/platform/settings.js';

const environment = {
  DATABASE_URL: 'postgres://localhost/spotset',
  JWT_SECRET: 'kJ8s0Qm3Zx7Lw2Vb9Nc4Td6Hy1Pf5Ge0Ra',
  PUBLIC_URL: 'https://app.club.example/',
  SMTP_URL: 'smtps://mail.club.example',
  MAIL_FROM: 'hello@club.example',
  CLUB_TIME_ZONE: 'Europe/Paris',
};

test('the settings with defaults may be left out', () => {
  expect(readSettings(environment)).toMatchObject({
    publicUrl: 'https://app.club.example',
    host: '127.0.0.1',
    port: 3000,
  });
});

test.each([
  ...Object.keys(environment).map((name) => [name, '']),
  ['JWT_SECRET', 'short'],
  ['JWT_SECRET', 'changeme'.repeat(5)],
  ['PUBLIC_URL', 'http://app.club.example'],
  ['PUBLIC_URL', 'https://club.example/spotset'],
  ['CLUB_TIME_ZONE', 'Paris'],
  ['SMTP_URL', 'mail.club.example'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'nginx'],
])('%s=%s stops the start with its name', (name, value) => {
  expect(() => readSettings({ ...environment, [name]: value })).toThrow(new RegExp(`^${name} `));
});
