// expo-secure-store's rules back up shared preferences alone, which would leave the user's places
// and settings behind. These files take the place of its own, and leave out only the secrets.
const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const NO_SECRETS = '<exclude domain="sharedpref" path="SecureStore.xml"/>';

const RULES = {
  // Up to Android 11.
  'secure_store_backup_rules.xml': `<full-backup-content>${NO_SECRETS}</full-backup-content>`,
  'secure_store_data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${NO_SECRETS}</cloud-backup>
  <device-transfer>${NO_SECRETS}</device-transfer>
</data-extraction-rules>`,
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const folder = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(folder, { recursive: true });
      for (const [name, rules] of Object.entries(RULES)) {
        await fs.writeFile(path.join(folder, name), rules);
      }
      return project;
    },
  ]);
