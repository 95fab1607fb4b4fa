import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = path.resolve('src/app');

const routeKeys = readdirSync(ROUTE_DIRECTORY, { recursive: true })
  .filter((filePath) => filePath.endsWith('.tsx'))
  .map((filePath) => `./${filePath.replaceAll(path.sep, '/')}`);

/** What Metro's `require.context` gives for src/app. expo-router's test library would also replace Reanimated and the timers. */
export const routeContext = Object.assign((routeKey) => jest.requireActual(path.join(ROUTE_DIRECTORY, routeKey)), {
  keys: () => routeKeys,
});
