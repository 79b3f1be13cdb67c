/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'SenbonWatch',
  displayName: 'Senbon',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/images/watch-icon.png',
  images: { crest: '../../assets/images/splash.png' },
  colors: { $accent: '#D4AF37' },
  frameworks: ['CoreMotion', 'HealthKit', 'WatchConnectivity'],
  // A workout session keeps the sensors on with the wrist down. Nothing is saved to Health.
  entitlements: { 'com.apple.developer.healthkit': true },
};
