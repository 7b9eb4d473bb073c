export interface AirQuality {
  locationId: string;
  time: number;
  aqi: number;
  dominant: 'pm25' | 'pm10' | 'o3' | 'no2' | 'so2' | 'co';
  outlook: { date: string; aqiMax: number }[];
  sample: boolean;
}
