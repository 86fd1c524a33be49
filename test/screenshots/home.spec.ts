import { openSeededPlan } from '@/test/e2e/support/app';
import { test } from '@/test/e2e/support/fixtures';
import { buildStraightRoute } from '@/test/support/builders';

import { captureScreen } from './capture';

test('plan editor', async ({ page }) => {
  await openSeededPlan(page, buildStraightRoute(5000));
  await captureScreen(page, 'plan-editor');
});
