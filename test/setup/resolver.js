const resolveWithoutNativeWorklets = require('react-native-worklets/jest/resolver');

// Gesture Handler's Jest mocks and worklets work only from the entry points that Metro uses.
function selectMetroEntry(manifest, directory) {
  return directory.includes('react-native-gesture-handler') && manifest['react-native']
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveWithoutNativeWorklets(request, { ...options, packageFilter: selectMetroEntry });
