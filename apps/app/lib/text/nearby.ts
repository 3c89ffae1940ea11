import { plural } from "./plural";
import type { RadioPermission } from "@osf/core/nearby/links";

interface PermissionWords {
  name: string;
  reason: string;
}

const permissions: Record<RadioPermission, PermissionWords> = {
  bluetooth: {
    name: "Bluetooth",
    reason:
      "Bluetooth is how this phone finds others and passes posts without the internet.",
  },
  location: {
    name: "Location",
    reason:
      "This version of Android lets an app look for other phones only with precise location allowed. Nearby never reads your position.",
  },
  nearbyWifi: {
    name: "Nearby Wi-Fi",
    reason:
      "Wi-Fi Direct passes photos much faster than Bluetooth. It needs no router and no internet.",
  },
};

export const nearby = {
  title: "Nearby",
  discovery: "Discovery",
  off: "Off. Your posts stay on this phone until you turn it on or go online.",
  looking: "On. Looking for other phones with this app.",
  found: (phones: number) => `On. ${plural(phones, "phone")} nearby.`,
  silent: "On, but no radio can work yet. See below.",
  bluetoothSilent: "On, but without Bluetooth. See below.",

  detectable: {
    title: "Radio use can be detected",
    message:
      "While discovery is on, someone close by can tell that a phone here runs this app, and can track the signal. Leave it off where that would put you at risk.",
    dismiss: "Got it",
  },

  ask: {
    title: "Before discovery starts",
    message: "Your phone will ask you to allow these.",
    notifications: {
      name: "Notifications",
      reason:
        "One notification shows that discovery is on, with a button to stop it.",
    },
    notNow: "Not now",
  },
  permissions,

  androidName: "In Android's settings it is called Nearby devices.",
  iosSwitch: "The switch is in Control Centre, and in Settings.",
  allow: "Allow",
  openSettings: "Open settings",
  denied: (name: string) => `${name} permission is needed`,
  blocked: (name: string) => `${name} permission is off in settings`,
  silences: {
    bluetooth_off: {
      title: "Bluetooth is off",
      message:
        "Switch it on and phones will appear by themselves. It works in airplane mode too.",
    },
    bluetooth_unsupported: {
      title: "This phone has no Bluetooth Low Energy",
      message: "It can pass posts by Wi-Fi Direct or online only.",
    },
    wifi_off: {
      title: "Wi-Fi is off",
      message:
        "Switch it on to pass photos much faster by Wi-Fi Direct. You need not join a network.",
    },
    location_off: {
      title: "Location is off",
      message:
        "This version of Android looks for other phones only while Location is switched on. Nearby never reads your position.",
    },
    cannot_advertise: {
      title: "Other phones cannot find this one",
      message:
        "This phone is not able to announce itself. It still finds others and swaps posts both ways. Switching Bluetooth off and on may help.",
    },
  },
  settingsPages: {
    bluetooth: "Bluetooth settings",
    wifi: "Wi-Fi settings",
    location: "Location settings",
  },

  battery: {
    title: "Battery is below 20%",
    textOnly: "Only text is passed. Photos follow once you charge.",
    withPhotos: "Photos are still passed, which uses more battery.",
    override: "Pass photos anyway",
  },

  counts: {
    title: "Posts since the app opened",
    sent: "Sent",
    received: "Received",
    rejected: "Rejected",
    spoken: (label: string, count: number) => `${label}: ${count}`,
    rejectedHint:
      "Rejected posts were altered or failed another check. They are not shown or passed on.",
  },

  peers: {
    title: "Phones nearby",
    none: "No phones yet. The other phone needs this app with discovery on, within about 30 metres.",
    name: (label: string) => `Phone ${label}`,
    hint: "Phones appear under a random label that keeps changing, never a name.",
    transports: { ble: "Bluetooth", wifi_direct: "Wi-Fi Direct" },
    statuses: {
      found: "Found",
      connecting: "Connecting",
      exchanging: "Exchanging",
      upToDate: "Up to date",
      incompatible: "Different app version",
    },
    seenNow: "Seen just now",
    seen: (distance: string) => `Seen ${distance} ago`,
    counts: (sent: number, received: number) =>
      `${sent.toLocaleString("en")} sent, ${received.toLocaleString("en")} received`,
    progress: (name: string) => `Exchange with ${name}`,
  },

  wifi: {
    title: "Wi-Fi Direct",
    search: "Search by Wi-Fi Direct",
    searchHint:
      "For when Bluetooth cannot be used. Both phones must search, and searching shows your phone's device name to anyone close by.",
    none: "Searching. No phones yet.",
    unnamed: "Unnamed device",
    connect: "Connect",
    connectTo: (name: string) => `Connect to ${name}`,
    statuses: {
      available: "The other phone will be asked to accept.",
      inviting: "Waiting for the other phone to accept.",
      failed: "That did not work. Try again.",
    },
  },

  screenOff: {
    title: "With the screen off",
    android:
      "Discovery keeps running, and looks less often to spare the battery. A notification shows while it runs, with a Stop button. Some phones end it anyway unless you let this app use the battery without limits.",
    ios: "An iPhone still passes posts, but finds phones slowly, and Android phones cannot find it. Two iPhones may miss each other unless one has the app open. Swiping the app away stops discovery.",
    iosBluetoothOnly:
      "iPhones have no Wi-Fi Direct, so photos go by Bluetooth, which can take a few minutes.",
  },
  notification: {
    title: "Discovery is on",
    body: "Posts pass to and from phones nearby.",
    stopLabel: "Stop",
  },
  backgroundFailed: {
    title: "Discovery will pause with the screen off",
    message:
      "Android did not let it run in the background. Keep the app open, or turn discovery off and on to try again.",
  },

  log: {
    title: "Radio log",
    hint: "States, rates and errors, with no keys, names or posts.",
    empty: "Nothing yet. Turn discovery on to start the log.",
    share: "Share log",
  },
};
