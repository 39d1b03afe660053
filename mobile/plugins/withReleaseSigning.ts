// Signs Android's release builds with the operator's key. Expo's template uses a public debug key.
import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

// Gradle reads the variables itself, so that no password is written to a file or into the app.
const SIGNING = `
if (System.getenv('ANDROID_KEYSTORE')) {
    android {
        signingConfigs {
            release {
                storeFile file(System.getenv('ANDROID_KEYSTORE'))
                storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
                keyAlias System.getenv('ANDROID_KEY_ALIAS')
                keyPassword(System.getenv('ANDROID_KEY_PASSWORD') ?: System.getenv('ANDROID_KEYSTORE_PASSWORD'))
            }
        }
        buildTypes {
            release {
                signingConfig signingConfigs.release
            }
        }
    }
}
`;

const withReleaseSigning: ConfigPlugin = (app) =>
  withAppBuildGradle(app, (mod) => {
    if (!mod.modResults.contents.includes(SIGNING)) mod.modResults.contents += SIGNING;
    return mod;
  });

export default withReleaseSigning;
