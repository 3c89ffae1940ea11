import { join } from "node:path";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";
import type { ConfigPlugin } from "expo/config-plugins";

const RULES = "no_data_extraction";

const everything = {
  exclude: ["root", "file", "database", "sharedpref", "external"].map(
    (domain) => ({ $: { domain, path: "." } }),
  ),
};

/**
 * From Android 12, `allowBackup` no longer stops a copy to a new phone, so that
 * has rules of its own. iOS has no such setting: the nearby-radio module marks
 * the app's folders at launch.
 */
const withoutBackups: ConfigPlugin = (config) => {
  config.android = { ...config.android, allowBackup: false };
  const withRules = withDangerousMod(config, [
    "android",
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(
          mod.modRequest.platformProjectRoot,
          `app/src/main/res/xml/${RULES}.xml`,
        ),
        xml: {
          "data-extraction-rules": {
            "cloud-backup": [everything],
            "device-transfer": [everything],
          },
        },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(withRules, (mod) => {
    Object.assign(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$,
      {
        "android:dataExtractionRules": `@xml/${RULES}`,
        "android:fullBackupContent": "false",
      },
    );
    return mod;
  });
};

export default withoutBackups;
