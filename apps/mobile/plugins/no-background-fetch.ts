import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager always declares background fetch. Only a driver's location needs a task. */
const withNoBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

export default withNoBackgroundFetch;
