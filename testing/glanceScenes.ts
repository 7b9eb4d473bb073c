import { glanceFrom } from '@/domain/glance';
import { defaultSettings } from '@/domain/settings';
import { HOUR } from '@/domain/time';
import { emptyGlance, placeGlance } from '@/widgets/snapshot';

import { aCheck, anAlert, aPlace, aSnapshot, NOW } from './builders';

const SETTINGS = defaultSettings({ code: 'US', uses24HourClock: false });

/** A snapshot made at `now`. `inputs` replaces weather inputs, and may be a function of the time. */
export const aGlance = ({ inputs = {}, settings, alertProblem = null, now = NOW } = {}) => {
  const mild = { place: aPlace(), snapshot: aSnapshot(), alertCheck: aCheck(), air: null, reading: null };
  return placeGlance(
    (time) => ({ ...mild, ...(typeof inputs === 'function' ? inputs(time) : inputs), now: time }),
    { settings: { ...SETTINGS, ...settings }, alertProblem },
    now,
  );
};

const headline = 'Red Flag Warning issued August 12 at 4:00AM PDT by NWS Sacramento CA';
const evacuation = anAlert({ id: 'leave', event: 'Evacuation Immediate', severity: 'Unknown' });
const PLACE_LINK = 'fireweather://place/paradise';

/** What every widget must show at any size (`always`), what a medium one adds, and what none may show. */
export const SCENES = [
  {
    name: 'fresh',
    glance: () => aGlance(),
    always: [
      'Paradise, CA',
      '68°',
      'Low fire risk',
      'Modelled estimate',
      'Updated 1:30 PM',
      'No alerts as of 1:30 PM',
    ],
    medium: ['2 PM', '5 PM', 'Estimate'],
    never: /Out of date|Sample|Official/,
    link: PLACE_LINK,
  },
  {
    name: 'stale',
    glance: async () => glanceFrom(await aGlance(), NOW + 3 * HOUR),
    at: NOW + 3 * HOUR,
    always: ['Paradise, CA', 'Out of date • 1:30 PM', 'Alerts out of date'],
    medium: ['5 PM', '8 PM'],
    never: /No alerts|Updated/,
    link: PLACE_LINK,
  },
  {
    name: 'alert',
    glance: () => aGlance({ inputs: { alertCheck: aCheck([anAlert({ headline }), evacuation]) } }),
    always: ['Red Flag Warning, Evacuation Immediate', 'Critical fire risk', 'Official'],
    medium: [headline, 'Until 7 PM', 'Critical'],
    never: /No alerts/,
    link: PLACE_LINK,
  },
  {
    name: 'failed check',
    glance: () => aGlance({ alertProblem: 'failed' }),
    always: ['Could not check alerts'],
    medium: [],
    never: /No alerts/,
    link: PLACE_LINK,
  },
  {
    name: 'sample',
    glance: () => aGlance({ inputs: { place: aPlace({ name: 'Home', sample: true }) } }),
    always: ['Home', 'Sample • Updated 1:30 PM'],
    medium: [],
    never: /Out of date/,
    link: PLACE_LINK,
  },
  {
    name: 'empty',
    glance: async () => emptyGlance(SETTINGS, NOW),
    always: ['Add a place'],
    medium: [],
    never: /°|fire risk|alerts/,
    link: 'fireweather://locations',
  },
];

/** The texts of a widget tree of either platform. */
export const textsOf = (node) =>
  node
    ? [node.props.text ?? [], [node.children ?? node.props.children ?? []].flat().flatMap(textsOf)].flat()
    : [];
