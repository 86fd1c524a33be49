// Usage: npm run vectors
import { writeFileSync } from 'node:fs';

import { ENGINE_VECTORS_PATH, serializeEngineVectors } from './engineVectors';

writeFileSync(ENGINE_VECTORS_PATH, serializeEngineVectors());
