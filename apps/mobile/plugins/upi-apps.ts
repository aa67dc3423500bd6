import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import upiApps from '../constants/upi-apps.json';

const SCHEME = 'upi';

const withAndroidQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { queries } = mod.modResults.manifest;
    const intents = queries.flatMap((query) => query.intent ?? []);
    if (intents.some(({ data }) => data?.[0]?.$['android:scheme'] === SCHEME)) return mod;
    queries.push({
      intent: [
        {
          action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
          data: [{ $: { 'android:scheme': SCHEME, 'android:host': 'pay' } }],
        },
      ],
    });
    return mod;
  });

const withIosQuery: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.LSApplicationQueriesSchemes = [
      SCHEME,
      ...upiApps.map(({ link }) => new URL(link).protocol.slice(0, -1)),
    ];
    return mod;
  });

/** Both systems hide the apps that take `upi://pay` links from an app that does not declare them. */
const withUpiApps: ConfigPlugin = (config) => withIosQuery(withAndroidQuery(config));

export default withUpiApps;
