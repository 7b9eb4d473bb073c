const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * expo/fetch uses iOS's shared URL cache, which writes whole requests to disk, and station requests carry
 * keys. A session takes the shared cache when it is made, so this runs before React Native starts.
 */
function emptySharedCache(swift) {
  return CodeGenerator.mergeContents({
    src: swift,
    newSrc: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
    tag: 'without-http-cache',
    comment: '    //',
    // Throws if the template has changed, so that no build goes out with the cache on.
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
  }).contents;
}

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = emptySharedCache(mod.modResults.contents);
    return mod;
  });
