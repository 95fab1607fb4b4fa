import path from 'node:path';
import { runExpo } from './expo_cli';

runExpo(['export', '--platform', 'web', '--output-dir', path.resolve('dev/dist'), 'dev']);
