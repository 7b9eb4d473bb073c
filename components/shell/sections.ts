import MapGlyph from '@material-design-icons/svg/filled/map.svg';
import Pin from '@material-design-icons/svg/filled/place.svg';
import Search from '@material-design-icons/svg/filled/search.svg';
import Sensors from '@material-design-icons/svg/filled/sensors.svg';
import Gear from '@material-design-icons/svg/filled/settings.svg';

export const SECTIONS = [
  { name: 'forecast', path: '/', glyph: Pin },
  { name: 'maps', path: '/maps', glyph: MapGlyph },
  { name: 'locations', path: '/locations', glyph: Search },
  { name: 'station', path: '/station', glyph: Sensors },
  { name: 'settings', path: '/settings', glyph: Gear },
] as const;

/** A screen belongs to the section that its path starts with; the rest are details of the forecast. */
export const sectionOf = (pathname: string): (typeof SECTIONS)[number] =>
  SECTIONS.slice(1).find(({ path }) => pathname.startsWith(path)) ?? SECTIONS[0];
