const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Only the learner's database: the course alone would overflow Android's 25 MB quota, and the key must stay put.
const INCLUDED = ['learner.db', 'learner.db-wal']
  .map((name) => `<include domain="file" path="SQLite/${name}"/>`)
  .join('');

/** By manifest attribute. The first serves Android 11 and earlier. */
const RULES = {
  fullBackupContent: ['backup_rules', `<full-backup-content>${INCLUDED}</full-backup-content>`],
  dataExtractionRules: [
    'data_extraction_rules',
    `<data-extraction-rules><cloud-backup>${INCLUDED}</cloud-backup><device-transfer>${INCLUDED}</device-transfer></data-extraction-rules>`,
  ],
};

/** Lets Android's own backup and phone-to-phone transfer carry the learner's progress. */
module.exports = (config) => {
  const named = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [attribute, [name]] of Object.entries(RULES)) application.$[`android:${attribute}`] = `@xml/${name}`;
    return mod;
  });
  return withDangerousMod(named, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      for (const [name, xml] of Object.values(RULES)) writeFileSync(join(folder, `${name}.xml`), xml);
      return mod;
    },
  ]);
};
