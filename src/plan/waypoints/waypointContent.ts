import type { Waypoint } from '@/src/route/route';

import type { CueContent, CueKind } from '../cue';
import { AID_SERVICES, HAZARD_TYPES } from '../cueAction';
import { createDefaultContent } from '../cueDefaults';
import { fitWaypointText } from './waypointText';

type AidService = (typeof AID_SERVICES)[number];
type HazardType = (typeof HAZARD_TYPES)[number];

/** Matches any of the space-separated `terms` as whole words. A period is an optional space. */
function createTermPattern(terms: string): RegExp {
  const alternatives = terms.trim().split(/\s+/).join('|').replace(/\./g, ' ?');
  return new RegExp(`\\b(${alternatives})s?\\b`);
}

// English, French, Italian, German and Spanish terms, and Garmin's symbols and course point types.
const HAZARD_PATTERNS: Record<HazardType, RegExp> = {
  general: createTermPattern(`danger dangerous hazard caution warning alert obstacle skull
    attention attenzione pericolo achtung gefahr vorsicht peligro`),
  steep_descent: createTermPattern('steep.descent descente.raide discesa.ripida steile.abfahrt'),
  technical: createTermPattern('technical scramble scree'),
  road_crossing: createTermPattern('road.crossing level.crossing railway.crossing'),
  sharp_turn: createTermPattern('sharp.turn sharp.curve sharp.bend hairpin'),
  slippery: createTermPattern('slippery river.crossing creek.crossing cattle.grid glissant'),
  exposure: createTermPattern('exposed exposure'),
  navigation: createTermPattern('easy.to.miss unmarked'),
};

const SERVICE_PATTERNS: Record<AidService, RegExp> = {
  water: createTermPattern(`water drink hydration fountain eau fontaine acqua fontana wasser
    trinkwasser brunnen agua fuente`),
  food: createTermPattern(`food feed restaurant cafe refreshment ravito ravitaillement ristoro
    verpflegung avituallamiento`),
  drop_bag: createTermPattern('drop.bag life.base base.vie base.de.vie base.vita'),
  crew: createTermPattern('crew assistance assistenza'),
  medical: createTermPattern('medical medic first.aid secours soccorso medico'),
  toilets: createTermPattern('toilet toilette restroom wc'),
};

const AID_STATION_PATTERN = createTermPattern(`aid check.point cp vp feed rest.area rest.stop
  restaurant refreshment ravito ravitaillement ristoro verpflegung verpflegungsstation
  verpflegungspunkt labestation avituallamiento control controle`);

/** In order of precedence within one field. */
const KIND_PATTERNS: [CueKind, RegExp[]][] = [
  [
    'aid_station',
    [
      AID_STATION_PATTERN,
      SERVICE_PATTERNS.drop_bag,
      SERVICE_PATTERNS.crew,
      SERVICE_PATTERNS.medical,
    ],
  ],
  ['hazard', [...Object.values(HAZARD_PATTERNS), createTermPattern('crossing')]],
  ['equipment', [createTermPattern('gear kit.check headlamp head.torch poles materiel')]],
  ['nutrition', [createTermPattern('food gel snack nutrition cafe bakery convenience.store')]],
  ['drink', [SERVICE_PATTERNS.water]],
  // Ends the search at the symbol, so that a summit named "Water Crag" is not a drink.
  ['note', [createTermPattern('summit valley')]],
];

/** "No water" and "Col des Fontaines" do not mean that there is water. */
const MISLEADING_PHRASE_PATTERN = /\b(no|sans|pas de?|senza|keine?|sin|col des?|col du) [a-z]+/g;

/** Lowercase ASCII words and numbers, separated by single spaces. */
function extractWords(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\d+/g, ' $& ')
    .replace(/[^a-z\d]+/g, ' ')
    .replace(MISLEADING_PHRASE_PATTERN, '');
}

function matchKind(words: string): CueKind | undefined {
  return KIND_PATTERNS.find(([, patterns]) => patterns.some((pattern) => pattern.test(words)))?.[0];
}

/** `labels` are the type, the symbol and the name. The description decides only if they do not. */
function guessKind(labels: readonly string[], description: string): CueKind {
  const kinds = labels.map(matchKind);
  // Aid stations are often drawn with the symbol of what they serve.
  if (kinds.includes('aid_station')) return 'aid_station';
  return kinds.find(Boolean) ?? matchKind(description) ?? 'note';
}

/** The content of a cue for `waypoint`, with its kind and action guessed from its text. */
export function createWaypointContent(waypoint: Waypoint, radiusM: number): CueContent {
  const labels = [waypoint.type, waypoint.symbol, waypoint.name].map(extractWords);
  const description = extractWords(waypoint.description);
  const words = [...labels, description].join(' ');
  const content = {
    ...createDefaultContent(guessKind(labels, description), radiusM),
    ...fitWaypointText(waypoint),
  };

  if (content.kind === 'aid_station') {
    const services = AID_SERVICES.filter(
      (service) =>
        content.action.services.includes(service) || SERVICE_PATTERNS[service].test(words),
    );
    return { ...content, action: { ...content.action, services } };
  }
  if (content.kind === 'hazard') {
    const specificType = HAZARD_TYPES.find(
      (type) => type !== 'general' && HAZARD_PATTERNS[type].test(words),
    );
    return { ...content, action: { ...content.action, type: specificType ?? 'general' } };
  }
  return content;
}
