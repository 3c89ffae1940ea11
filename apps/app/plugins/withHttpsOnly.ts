import {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
} from "expo/config-plugins";
import type { ConfigPlugin } from "expo/config-plugins";

/**
 * Android's debug manifest turns plain HTTP back on for Metro. iOS has one
 * plist for every build, so there it takes the development variant.
 */
const withHttpsOnly: ConfigPlugin<{ allowLocalNetwork: boolean }> = (
  config,
  { allowLocalNetwork },
) => {
  const withAndroid = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application.$["android:usesCleartextTraffic"] = "false";
    return mod;
  });
  return withInfoPlist(withAndroid, (mod) => {
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: allowLocalNetwork,
    };
    return mod;
  });
};

export default withHttpsOnly;
