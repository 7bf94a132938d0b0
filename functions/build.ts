import { buildSync } from 'esbuild';

import { BUILD_OPTIONS } from './buildOptions';

buildSync(BUILD_OPTIONS);
