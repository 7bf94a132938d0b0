import path from 'node:path';

import type { BuildOptions } from 'esbuild';

/** Bundles the modules shared with the app into one file, since only this directory is deployed. */
export const BUILD_OPTIONS: BuildOptions = {
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  outdir: path.join(__dirname, 'dist'),
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  logLevel: 'warning',
};
