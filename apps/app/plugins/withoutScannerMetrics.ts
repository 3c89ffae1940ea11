import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";
import type { ConfigPlugin } from "expo/config-plugins";

const TRANSPORT = "com.google.android.datatransport";

/**
 * expo-camera reads QR codes with ML Kit, which sends usage metrics to Google
 * and has no setting against it. This service is where it looks up its uploader.
 */
const withoutScannerMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { ensureToolsAvailable, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(
      ensureToolsAvailable(mod.modResults),
    );
    const name = `${TRANSPORT}.runtime.backends.TransportBackendDiscovery`;
    application.service = [
      ...(application.service ?? []).filter(
        ({ $ }) => $["android:name"] !== name,
      ),
      { $: { "android:name": name, "tools:node": "remove" } },
    ];
    return mod;
  });

export default withoutScannerMetrics;
