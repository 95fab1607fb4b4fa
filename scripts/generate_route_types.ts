import { runExpo } from './expo_cli';

// Without the generated types, tsc accepts any route.
runExpo(['customize', 'tsconfig.json']);
