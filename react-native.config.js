module.exports = {
  dependencies: {
    // Its Android stub does not compile. modules/wear-link serves Android.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
