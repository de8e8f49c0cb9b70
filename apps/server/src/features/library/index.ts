import type { Feature } from '../../platform/feature';
import { articleRoutes } from './articles';
import { librarySchema } from './tables';

export const library: Feature = { migrations: [librarySchema], routes: articleRoutes };
