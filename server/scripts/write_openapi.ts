import { writeFile } from 'node:fs/promises';
import { featureModules } from '../src/feature_modules.ts';
import { createOpenApiDocument } from '../src/openapi.ts';

const openApiDocument = createOpenApiDocument(featureModules);
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(openApiDocument, null, 2)}\n`);
