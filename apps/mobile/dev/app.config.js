const release = require('../app.config');

/** Its own name and ids let it be installed beside the release. */
module.exports = {
  ...release,
  name: 'Spotset demo',
  slug: 'spotset-demo',
  ios: { ...release.ios, bundleIdentifier: `${release.ios.bundleIdentifier}.demo` },
  android: { ...release.android, package: `${release.android.package}.demo` },
  // What Expo guesses for the release. No router reads it, but it is part of Metro's cache key.
  extra: { router: { root: 'src/app' } },
};
