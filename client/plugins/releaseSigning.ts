import { CodeGenerator, type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const DISTRICT_KEY = `android {
    signingConfigs {
        release {
            if (project.hasProperty('SCHOOLDESK_KEYSTORE')) {
                storeFile file(SCHOOLDESK_KEYSTORE)
                storePassword SCHOOLDESK_KEYSTORE_PASSWORD
                keyAlias 'schooldesk'
                keyPassword SCHOOLDESK_KEYSTORE_PASSWORD
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}`;

/** The template signs releases with a key that everyone has. Without the district's own, a release now fails to build. */
const withReleaseSigning: ConfigPlugin = (app) =>
  withAppBuildGradle(app, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      src: project.modResults.contents,
      newSrc: DISTRICT_KEY,
      tag: 'release-signing',
      anchor: /^dependencies \{/,
      offset: 0,
      comment: '//',
    }).contents;
    return project;
  });

export default withReleaseSigning;
