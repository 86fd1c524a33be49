import fc from 'fast-check';

import { cueContentSchema } from '@/src/plan/cue';
import { listWaypointCandidates } from '@/src/plan/waypoints/candidates';
import { suggestSelection, toggleSelection } from '@/src/plan/waypoints/selection';
import { createWaypointContent } from '@/src/plan/waypoints/waypointContent';
import { buildCue, buildStraightRoute } from '@/test/support/builders';
import { buildLaps, buildOutAndBack } from '@/test/support/routeShapes';
import { buildWaypoint } from '@/test/support/waypoints';

const ROUTE = buildStraightRoute(10_000);

const buildContent = (fields) => createWaypointContent(buildWaypoint('', 0, fields), 50);
const listCandidates = (waypoints, { route = ROUTE, cues = [] } = {}) =>
  listWaypointCandidates(route, waypoints, cues, 50);

describe('createWaypointContent', () => {
  test.each([
    [{ type: 'Water' }, 'drink'],
    [{ symbol: 'Drinking Water' }, 'drink'],
    [{ name: 'Point d’eau' }, 'drink'],
    [{ type: 'ENERGY_GEL' }, 'nutrition'],
    [{ name: 'CP3 Old Mill' }, 'aid_station'],
    [{ name: 'Contrôle 2' }, 'aid_station'],
    [{ name: 'BaseVita-Alta' }, 'aid_station'],
    [{ name: 'Aid 2', symbol: 'Drinking Water' }, 'aid_station'],
    [{ name: 'Rifugio Alto', type: 'user', description: 'Ristoro' }, 'aid_station'],
    [{ name: 'Water', description: '8 km to the next aid station' }, 'drink'],
    [{ symbol: 'Danger Area' }, 'hazard'],
    [{ name: 'Kit check' }, 'equipment'],
    [{ name: 'Water Crag', symbol: 'Summit' }, 'note'],
    [{ name: 'Old hut', description: 'No water' }, 'note'],
    [{ name: 'Cabane', description: 'Pas d’eau' }, 'note'],
    [{ name: 'No. 2 water' }, 'drink'],
    [{ name: 'Col des Fontaines' }, 'note'],
    [{ name: 'Maiden Castle' }, 'note'],
  ])('guesses that %j is of kind %s', (fields, expectedKind) => {
    expect(buildContent(fields).kind).toBe(expectedKind);
  });

  test('reads the services of an aid station from its description', () => {
    const { action } = buildContent({ name: 'Aid 4', description: 'Drop bags, toilets. No crew.' });
    expect(action.services).toEqual(['water', 'drop_bag', 'toilets']);
  });

  test('reads the type of a hazard from its name', () => {
    expect(buildContent({ name: 'Caution: road crossing' }).action.type).toBe('road_crossing');
  });

  test('moves the overflow of a long name into the note', () => {
    const name = 'Refuge of the Upper Valley below the eastern glacier';
    expect(buildContent({ name, description: 'Open all night' })).toMatchObject({
      title: 'Refuge of the Upper Valley below the…',
      note: '…eastern glacier\nOpen all night',
    });
  });

  test('omits a description that repeats the name', () => {
    expect(buildContent({ name: 'Finish', description: 'FINISH' }).note).toBe('');
  });

  test('strips HTML from the description', () => {
    const description = '<b>Soup</b><br>if < 5 °C';
    expect(buildContent({ name: 'Hut', description }).note).toBe('Soup if < 5 °C');
  });

  test.each([
    [{ symbol: 'Summit' }, 'Summit'],
    [{}, 'Waypoint'],
  ])('titles the unnamed waypoint %j as %j', (fields, expectedTitle) => {
    expect(buildContent(fields).title).toBe(expectedTitle);
  });

  test('returns valid, well-formed content for any text', () => {
    const textArbitrary = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (name, description) => {
        const { title, note } = cueContentSchema.parse(buildContent({ name, description }));
        expect([title.isWellFormed(), note.isWellFormed()]).toEqual([true, true]);
      }),
    );
  });
});

describe('listWaypointCandidates', () => {
  test('sorts waypoints into course order', () => {
    const candidates = listCandidates([buildWaypoint('B', 7000), buildWaypoint('A', 2000)]);
    expect(candidates.map(({ content }) => content.title)).toEqual(['A', 'B']);
  });

  test('measures the offset from the line', () => {
    const [candidate] = listCandidates([buildWaypoint('Hut', 2000, { eastM: 400 })]);
    expect(candidate).toMatchObject({ offsetM: expect.closeTo(400, 0), isFarOff: true });
  });

  test('lists a remote waypoint once', () => {
    const waypoints = [buildWaypoint('Airport', 2000, { eastM: 80_000 })];
    expect(listCandidates(waypoints, { route: buildOutAndBack(5000) })).toHaveLength(1);
  });

  test('lists both passes of an out-and-back', () => {
    const route = buildOutAndBack(5000);
    expect(listCandidates([buildWaypoint('Water', 3000)], { route })).toMatchObject([
      { distanceFromStartM: expect.closeTo(3000), passLabel: 'way out' },
      { distanceFromStartM: expect.closeTo(7000), passLabel: 'way back' },
    ]);
  });

  test('lists every lap of a 400 m track', () => {
    const route = buildLaps(400, 6);
    expect(listCandidates([buildWaypoint('Table', -64)], { route })).toHaveLength(6);
  });

  test('merges a waypoint that the file repeats', () => {
    expect(listCandidates([buildWaypoint('Gate', 2000), buildWaypoint('Gate', 2005)])).toHaveLength(
      1,
    );
  });

  test('recognizes an added cue that was moved', () => {
    const cues = [buildCue(ROUTE, 1950, { title: 'Gate' })];
    expect(listCandidates([buildWaypoint('Gate', 2000)], { cues })[0].isAdded).toBe(true);
  });

  test('recognizes an added cue that was renamed', () => {
    const waypoints = [buildWaypoint('Gate', 2000)];
    const cues = [buildCue(ROUTE, listCandidates(waypoints)[0].distanceFromStartM)];
    expect(listCandidates(waypoints, { cues })[0].isAdded).toBe(true);
  });
});

describe('selection', () => {
  const candidates = listCandidates(
    [
      buildWaypoint('Church', 1000),
      buildWaypoint('Aid 1', 2000),
      buildWaypoint('Car park', 3000, { eastM: 900 }),
      buildWaypoint('Bridge', 4000),
    ],
    { cues: [buildCue(ROUTE, 4000, { title: 'Bridge' })] },
  );
  const getTitles = (ids) =>
    candidates.filter(({ id }) => ids.has(id)).map(({ content }) => content.title);

  test('suggests neither far-off nor added waypoints', () => {
    expect(getTitles(suggestSelection(candidates, 100))).toEqual(['Church', 'Aid 1']);
  });

  test('drops notes first when the capacity is exceeded', () => {
    expect(getTitles(suggestSelection(candidates, 1))).toEqual(['Aid 1']);
  });

  test('deselects a partly selected group', () => {
    expect(toggleSelection(suggestSelection(candidates, 100), candidates, 100).size).toBe(0);
  });

  test('selects the suggested candidates of a group', () => {
    expect(getTitles(toggleSelection(new Set(), candidates, 100))).toEqual(['Church', 'Aid 1']);
  });

  test('selects a far-off candidate on its own', () => {
    expect(getTitles(toggleSelection(new Set(), [candidates[2]], 100))).toEqual(['Car park']);
  });

  test.each([
    ['Start', 0, [0]],
    ['Finish line', 0, [10_000]],
    ['Start/Finish', 0, [0, 10_000]],
    ['Aid station on a short spur', 4900, [4900]],
  ])('on an out-and-back, suggests %j at %d m for the passes at %j', (name, northM, expectedM) => {
    const passes = listCandidates([buildWaypoint(name, northM)], { route: buildOutAndBack(5000) });
    const ids = suggestSelection(passes, 100);
    const suggested = passes.filter(({ id }) => ids.has(id));
    expect(suggested.map((pass) => Math.round(pass.distanceFromStartM))).toEqual(expectedM);
  });
});

describe('negated waypoint text', () => {
  test.each([
    [{ name: 'CP3 (no water)' }, []],
    [{ name: 'Checkpoint 2', description: 'No water or food' }, []],
    [{ name: 'Aid 5', description: 'Crew not allowed. Drop bags: no' }, ['water']],
    [{ name: 'Aid 6 no crew but food' }, ['water', 'food']],
  ])('%j offers %j', (fields, expectedServices) => {
    expect(buildContent(fields).action.services).toEqual(expectedServices);
  });

  test.each([
    [{ name: 'Fontaine', description: 'eau non potable' }, 'note'],
    [{ name: 'Source', description: 'No drinking water' }, 'note'],
    [{ name: 'Brunnen', description: 'Kein Trinkwasser' }, 'note'],
    [{ name: 'Water No 2' }, 'drink'],
  ])('%j is a %s', (fields, expectedKind) => {
    expect(buildContent(fields).kind).toBe(expectedKind);
  });
});

test('selecting a group skips the waypoints that are already cues', () => {
  const candidates = listCandidates([buildWaypoint('Hut', 1000), buildWaypoint('Col', 2000)]);
  const addedCandidates = candidates.map((candidate) => ({ ...candidate, isAdded: true }));
  expect(toggleSelection(new Set(), addedCandidates, 100)).toEqual(new Set());
});
