/** Exports the production entry for iOS and Android, and fails if it contains development code. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runScript } from '../backend/childProcesses';
import { runExpo } from '../backend/preview';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests)\//;

const PLACEHOLDER_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'placeholder',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'placeholder',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'placeholder.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'placeholder.apps.googleusercontent.com',
};

function readBundledSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

runScript(async () => {
  const outputDirectory = path.join(ROOT_DIRECTORY, '.local/production-bundle');
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(
    ['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory],
    PLACEHOLDER_ENVIRONMENT,
  );

  for (const platform of PLATFORMS) {
    const sources = readBundledSources(path.join(outputDirectory, '_expo/static/js', platform));
    if (!sources.includes('/app/App.tsx')) {
      throw new Error(`The ${platform} source map does not list /app/App.tsx`);
    }
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/ or tests/`);
  }
});
