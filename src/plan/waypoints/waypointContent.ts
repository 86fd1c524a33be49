import type { Waypoint } from '@/src/route/route';

import type { CueContent, CueKind } from '../cue';
import { AID_SERVICES, HAZARD_TYPES } from '../cueAction';
import { createDefaultContent } from '../cueDefaults';

import { fitWaypointText } from './waypointText';
import { extractWords } from './waypointWords';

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

const LIFE_BASE_TERMS = 'life.base base.vie base.de.vie base.vita';

const SERVICE_PATTERNS: Record<AidService, RegExp> = {
  water: createTermPattern(`water drink hydration fountain eau fontaine acqua fontana wasser
    trinkwasser brunnen agua fuente`),
  food: createTermPattern(`food feed restaurant cafe refreshment ravito ravitaillement ristoro
    verpflegung avituallamiento ${LIFE_BASE_TERMS}`),
  drop_bag: createTermPattern(`drop.bag ${LIFE_BASE_TERMS}`),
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
  const fields = [waypoint.description, waypoint.type, waypoint.symbol, waypoint.name].map(
    extractWords,
  );
  const [description, ...labels] = fields.map(({ affirmed }) => affirmed);
  const words = [...labels, description].join(' ');
  const negatedWords = fields.map(({ negated }) => negated).join(' ');
  const isNegated = (service: AidService) => SERVICE_PATTERNS[service].test(negatedWords);

  const kind = guessKind(labels, description);
  const content = {
    ...createDefaultContent(kind === 'drink' && isNegated('water') ? 'note' : kind, radiusM),
    ...fitWaypointText(waypoint),
  };

  if (content.kind === 'aid_station') {
    const services = AID_SERVICES.filter(
      (service) =>
        content.action.services.includes(service) || SERVICE_PATTERNS[service].test(words),
    ).filter((service) => !isNegated(service));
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
