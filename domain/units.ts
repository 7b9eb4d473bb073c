export const TEMP_UNITS = ['F', 'C'] as const;
export const WIND_UNITS = ['mph', 'kmh', 'kt', 'ms'] as const;
export const PRESSURE_UNITS = ['inHg', 'hPa'] as const;

export interface Units {
  tempUnit: (typeof TEMP_UNITS)[number];
  windUnit: (typeof WIND_UNITS)[number];
  pressureUnit: (typeof PRESSURE_UNITS)[number];
}

export const KM_PER_MILE = 1.609344;
export const MM_PER_INCH = 25.4;
export const HPA_PER_INHG = 33.863886;
export const MS_PER: Record<Units['windUnit'], number> = {
  mph: 0.44704,
  kmh: 1 / 3.6,
  kt: 1852 / 3600,
  ms: 1,
};

export const toFahrenheit = (celsius: number): number => celsius * 1.8 + 32;
export const fromFahrenheit = (fahrenheit: number): number => (fahrenheit - 32) / 1.8;

/** Distances, areas and rain follow the wind unit; knots say nothing, so there the temperature decides. */
export const usesImperial = ({ windUnit, tempUnit }: Units): boolean =>
  windUnit === 'mph' || (windUnit === 'kt' && tempUnit === 'F');

export const shownTemp = (celsius: number, units: Units): number =>
  units.tempUnit === 'F' ? toFahrenheit(celsius) : celsius;

export const shownWind = (ms: number, units: Units): number => ms / MS_PER[units.windUnit];

export const shownPressure = (hPa: number, units: Units): number =>
  units.pressureUnit === 'inHg' ? hPa / HPA_PER_INHG : hPa;

export const shownDistance = (km: number, units: Units): number =>
  usesImperial(units) ? km / KM_PER_MILE : km;

export const shownRain = (mm: number, units: Units): number => (usesImperial(units) ? mm / MM_PER_INCH : mm);
