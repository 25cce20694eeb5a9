const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const USER_DATABASE_RULE = '<include domain="file" path="SQLite" />';

/** Android 11 and earlier read backup_rules; later versions read data_extraction_rules. */
const XML_RESOURCES = {
  backup_rules: `<full-backup-content>${USER_DATABASE_RULE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${USER_DATABASE_RULE}</cloud-backup></data-extraction-rules>`,
};

async function writeXmlResources(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(directory, { recursive: true });
  for (const [name, xml] of Object.entries(XML_RESOURCES)) {
    await writeFile(path.join(directory, `${name}.xml`), xml);
  }
  return config;
}

function referenceXmlResources(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:fullBackupContent"] = "@xml/backup_rules";
  application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
  return config;
}

/**
 * Limits Android's Auto Backup to the user database. Auto Backup skips an app with more than 25 MB
 * of data, which the copies of the content and the dictionary would exceed.
 */
module.exports = function withAndroidBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, referenceXmlResources), [
    "android",
    writeXmlResources,
  ]);
};
