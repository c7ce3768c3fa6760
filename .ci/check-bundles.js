/** Exports the release for iOS, Android and the web, and checks that it holds no dev or test code. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const flags = ['--platform=all', '--no-bytecode', '--source-maps', '--output-dir=dist-all'];
execFileSync('npx', ['expo', 'export', ...flags], {
  cwd: 'apps/mobile',
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of ['ios', 'android', 'web']) {
  const folder = join('apps/mobile/dist-all/_expo/static/js', platform);
  const ownSources = readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));
  assert(
    ownSources.some((source) => source.includes('src/app/create-app')),
    `${platform}: no app`,
  );
  assert.deepEqual(
    ownSources.filter((source) => /(^|\/)(dev|test)\//.test(source)),
    [],
    `${platform} holds dev or test code`,
  );
  console.log(`${platform}: ${ownSources.length} of our modules, none from dev/ or test/`);
}
