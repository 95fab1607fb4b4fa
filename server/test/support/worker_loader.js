// Worker threads load their TypeScript outside Vitest. Registering tsx on the main thread too would slow every import.
import { isMainThread } from 'node:worker_threads';

if (!isMainThread) await import('tsx');
