import { DOMParser } from '@xmldom/xmldom';

import { writeCueSheetHtml } from '@/src/export/cueSheet/writeHtml';
import { writeCueSheetMarkdown } from '@/src/export/cueSheet/writeMarkdown';
import { buildCue, buildPlan, buildRoute } from '@/test/support/builders';
import { buildDetailedPlan, buildPlanWithText, MARKUP_TEXT } from '@/test/support/detailedPlan';

function listElements(context, name) {
  const document = new DOMParser().parseFromString(writeCueSheetHtml(context), 'text/html');
  return Array.from(document.getElementsByTagName(name));
}

const listTexts = (context, name) =>
  listElements(context, name).map((element) => element.textContent);

describe('Markdown', () => {
  test('holds the cues, planned times, cutoffs and what to carry', () => {
    expect(writeCueSheetMarkdown(buildDetailedPlan())).toBe(`# Lakeside 10K

Trail run · starts Saturday 12 June 2027, 23:40

Distance **10.0 km** · Ascent **0 m** · Descent **0 m** · Goal **1 h 10 min** · Carbs **50 g**

## Cues

| Distance | Planned | Cue | What to do | Alert |
| --- | --- | --- | --- | --- |
| 3.0 km · +3.0 km | 23:58 · 18 min | Gel 1 · Nutrition | Take 1 gel · 25 g carbs · Left pocket · 7.0 km to go | 80 m radius |
| 5.0 km · +2.0 km | Sun 00:10 · 30 min | Boathouse · Aid station | Water, crew · Stop 10 min, cutoff after 45 min · Swap flask · Finish in 5.0 km | 50 m radius · Reminder |
| 6.0 km · +1.0 km | Sun 00:26 · 46 min | Gel 2 · Nutrition | Take 1 gel · 25 g carbs · 4.0 km to go | 50 m radius |
| 10.0 km · +4.0 km | Sun 00:50 · 1 h 10 min | Finish |  |  |

## Cutoffs

| Distance | Planned | Aid station | Cutoff | Margin |
| --- | --- | --- | --- | --- |
| 5.0 km | Sun 00:10 · 30 min | Boathouse | Sun 00:25 · 45 min | 15 min in hand |

## What to carry

| Distance | From | Pack |
| --- | --- | --- |
| 0.0 km · to 5.0 km | Start | 1 gel |
| 5.0 km · to 10.0 km | Boathouse | 1 gel |
`);
  });

  test('says when the goal time misses a cutoff', () => {
    expect(writeCueSheetMarkdown(buildDetailedPlan({ goalTimeS: 7800 }))).toContain(
      'Missed by 15 min',
    );
  });

  test('follows imperial units', () => {
    const markdown = writeCueSheetMarkdown({ ...buildDetailedPlan(), units: 'imperial' });
    expect(markdown).toContain('Distance **6.2 mi**');
    expect(markdown).not.toMatch(/\d k?m\b/);
  });

  test('omits the figures, columns and tables that the plan cannot fill', () => {
    const route = buildRoute([
      [0, 0],
      [0, 2000],
    ]);
    expect(writeCueSheetMarkdown({ plan: buildPlan(route), route, units: 'metric' }))
      .toBe(`# Test Race

Road run

Distance **2.0 km**

## Cues

| Distance | Cue |
| --- | --- |
| 2.0 km · +2.0 km | Finish |
`);
  });

  test.each([
    [MARKUP_TEXT, String.raw`\<b\>\&"\|`],
    ['*a* _b_ `c` [d](e)', '\\*a\\* \\_b\\_ \\`c\\` \\[d\\](e)'],
    ['a\\|b', 'a\\\\\\|b'],
    ['a\n# b', 'a \\# b'],
  ])('%j stays text wherever it appears', (text, expectedText) => {
    const expectedMarkdown = writeCueSheetMarkdown(buildPlanWithText('@@')).replaceAll(
      '@@',
      expectedText,
    );
    expect(writeCueSheetMarkdown(buildPlanWithText(text))).toBe(expectedMarkdown);
  });
});

describe('HTML', () => {
  test('has the same tables as the Markdown', () => {
    expect(listTexts(buildDetailedPlan(), 'h2')).toEqual(['Cues', 'Cutoffs', 'What to carry']);
  });

  test('markup stays text wherever it appears', () => {
    const [expectedText] = listTexts(buildPlanWithText('@@'), 'body');
    expect(listTexts(buildPlanWithText(MARKUP_TEXT), 'body')).toEqual([
      expectedText.replaceAll('@@', MARKUP_TEXT),
    ]);
  });

  test('stacks the profile markers of cues at one distance', () => {
    const { route } = buildDetailedPlan();
    const context = buildDetailedPlan({ cues: [buildCue(route, 5000), buildCue(route, 5000)] });
    const [profile] = listElements(context, 'svg');
    const transforms = Array.from(profile.getElementsByTagName('g'), (marker) =>
      marker.getAttribute('transform'),
    );
    expect(new Set(transforms).size).toBe(2);
  });

  test('draws a level strip for a route without elevation', () => {
    const route = buildRoute([
      [0, 0],
      [0, 2000],
    ]);
    const paths = listElements({ plan: buildPlan(route), route, units: 'metric' }, 'path');
    const line = paths.find((path) => path.getAttribute('class') === 'line');
    expect(
      line
        .getAttribute('d')
        .match(/[\d.]+/g)
        .map(Number),
    ).toEqual([0, 12, 640, 12]);
  });
});
