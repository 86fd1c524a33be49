import { parseRelocation } from '@/src/guidance/view/relocation';
import { createFormatter } from '@/src/plan/units/format';
import { getPositionAt } from '@/src/route/route';
import { buildOutAndBack } from '@/test/support/routeShapes';

const route = buildOutAndBack(10_000);
const formatter = createFormatter('metric');

test.each([
  ['3.2', true],
  ['16.5', true],
  ['12', false],
])('at 3 km of a 20 km out-and-back, isValid for "%s" is %s', (text, isValid) => {
  expect(parseRelocation(text, route, getPositionAt(route, 3000), formatter)).toMatchObject({
    isValid,
  });
});

test('accepts any distance on the route before the first fix', () => {
  expect(parseRelocation('12', route, null, formatter)).toEqual({ isValid: true, value: 12_000 });
});
