const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const ICON = path.join(__dirname, '../assets/notification-icon.xml');

/** Android draws only an icon's outline in the status bar, so the app's own would be a blank spot. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const resources = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res');
      await cp(ICON, path.join(resources, 'drawable/ic_notification.xml'));
      return project;
    },
  ]);
