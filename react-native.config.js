module.exports = {
  dependencies: {
    'react-native-fast-tflite': {
      platforms: {
        // Constructing the package loads LiteRT 1.4.0, which throws UnsatisfiedLinkError below API level 26.
        android: { packageInstance: 'android.os.Build.VERSION.SDK_INT >= 26 ? new NitroTflitePackage() : null' }
      }
    },
    // Android uses the app's `GpsWatch`. Linking the library there would add Google Play services.
    'react-native-geolocation-service': { platforms: { android: null } }
  }
};
