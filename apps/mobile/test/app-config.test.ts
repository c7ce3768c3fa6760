import { languages } from '@spotset/core';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const config = require('../app.config.js');
const ASKED_FOR = /(?<=<uses-permission[^>]*name=")[\w.]+/g;

function permissionsOf(library: string): string[] {
  const manifest = require.resolve
    .paths(library)
    .map((folder) => join(folder, library, 'android/src/main/AndroidManifest.xml'))
    .find(existsSync);
  return (manifest && readFileSync(manifest, 'utf8').match(ASKED_FOR)) || [];
}

test("of the permissions in libraries' manifests, Android keeps only those that the app uses", () => {
  const declared = Object.keys(require('../package.json').dependencies).flatMap(permissionsOf);
  const kept = declared.filter((name) => !config.android.blockedPermissions.includes(name));
  expect(new Set(kept.map((name) => name.split('.').at(-1)))).toEqual(
    new Set(['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']),
  );
});

test.each(languages)('iOS gives every reason in %s', (language) => {
  expect(Object.keys(config.locales[language].ios)).toEqual(Object.keys(config.locales.en.ios));
});
