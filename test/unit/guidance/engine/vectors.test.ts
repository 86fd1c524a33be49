import { readFileSync } from 'node:fs';

import { ENGINE_VECTORS_PATH, serializeEngineVectors } from '@/test/vectors/engineVectors';

test('matches the vectors of the Swift tests (regenerate them with `npm run vectors`)', () => {
  expect(JSON.parse(readFileSync(ENGINE_VECTORS_PATH, 'utf8'))).toEqual(
    JSON.parse(serializeEngineVectors()),
  );
});
