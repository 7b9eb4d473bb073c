const path = require('node:path');

const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

const { unpackMap } = require('../scripts/map/unpack');

const withAndroidAssets = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      unpackMap(path.join(mod.modRequest.platformProjectRoot, 'app/src/main/assets/map'));
      return mod;
    },
  ]);

const withIosResources = (config) =>
  withXcodeProject(config, (mod) => {
    const { platformProjectRoot, projectName } = mod.modRequest;
    const project = mod.modResults;
    const filepath = `${projectName}/map`;
    unpackMap(path.join(platformProjectRoot, filepath));
    if (project.hasFile(filepath)) return mod;
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: projectName,
      project,
      isBuildFile: true,
    });
    // Only a folder reference keeps its subfolders in the app.
    project.hasFile(filepath).lastKnownFileType = 'folder';
    return mod;
  });

/** Builds the base map into the phone app, where MapLibre reads it as asset://map/. */
module.exports = (config) => withIosResources(withAndroidAssets(config));
