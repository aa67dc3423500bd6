import {
  AndroidConfig,
  withAndroidManifest,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

const PHASE = 'Refuse plain HTTP outside Debug';
const BUILT_PLIST = '${TARGET_BUILD_DIR}/${INFOPLIST_PATH}';
const SCRIPT = `[ "$CONFIGURATION" = Debug ] || /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' "${BUILT_PLIST}"`;

/** Android's debug manifest overrides this one, so a debug build still reaches a demo. */
const withAndroidHttps: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });

/** All iOS builds share one Info.plist, which allows HTTP on the local network. */
const withIosHttps: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    if (project.pbxItemByComment(PHASE, 'PBXShellScriptBuildPhase')) return mod;
    project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE, project.getFirstTarget().uuid, {
      shellPath: '/bin/sh',
      shellScript: SCRIPT,
      // Naming the plist as an input makes Xcode write it before this step runs.
      inputPaths: ['"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"'],
    });
    return mod;
  });

const withHttpsOnly: ConfigPlugin = (config) => withIosHttps(withAndroidHttps(config));

export default withHttpsOnly;
