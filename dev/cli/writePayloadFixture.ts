// Usage: npm run fixture:watch. Rewrites the payload that the Swift tests decode.
import { writeFileSync } from 'node:fs';

import { createPayloadFixture } from './payloadFixture';

writeFileSync('test/fixtures/watch/payload.json', `${JSON.stringify(createPayloadFixture())}\n`);
