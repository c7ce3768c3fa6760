/** Imports go one way: entry → workflows → subjects → platform (or ui, data, device) → core. */
const api = './apps/api/src';
const app = './apps/mobile/src';

/** Within `root`, the folder may import only itself and the others named. */
const only = (root, folder, ...others) => ({
  target: `${root}/${folder}`,
  from: root,
  except: [folder, ...others].map((name) => `./${name}`),
});

export const importZones = [
  { target: api, from: './apps/api', except: ['./src'] },
  { target: app, from: ['./apps/mobile/dev', './apps/mobile/test'] },

  only(api, 'platform'),
  only(api, 'accounts', 'platform'),
  only(api, 'notices', 'accounts', 'platform'),
  only(api, 'media', 'accounts', 'platform'),
  { target: `${api}/!(workflows)/**/*`, from: `${api}/workflows/**/*` },

  { target: `${app}/{ui,data,device,i18n,shell}/**/*`, from: `${app}/{app,features}/**/*` },
  { target: `${app}/features`, from: `${app}/app` },
];
