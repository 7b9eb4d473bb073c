import type { Agency, RecordKind } from '@/domain/features';

// prettier-ignore
export type Field =
  | 'lat' | 'lon' | 'id' | 'name' | 'acres' | 'mappedAcres' | 'hectares' | 'contained' | 'stage' | 'active'
  | 'type' | 'prescribed' | 'cause' | 'start' | 'clock' | 'end' | 'updated' | 'mapped' | 'out' | 'year'
  | 'satellite' | 'confidence' | 'power' | 'scan' | 'track' | 'heatSource' | 'density';

export interface Format {
  agency: Agency;
  /** An incident that comes with an outline is a perimeter. */
  kind: Exclude<RecordKind, 'perimeter'>;
  /** A file is in this format if it has every column of any one of these sets. */
  knownBy: string[];
  /** Each field's column names; the first with a value is used. */
  columns: Partial<Record<Field, string>>;
  /** Its times are clock times in this zone, whatever they claim. Otherwise UTC is assumed. */
  zone?: string;
  /** Its start is a calendar date, even where it is written with a time. */
  dateOnly?: boolean;
}

export const POSITION_COLUMNS = {
  lat: 'latitude lat BurnBndLat y',
  lon: 'longitude lon long lng BurnBndLon x',
};

/** Names are matched without case, punctuation or the `attr_` that perimeters put before them. */
// prettier-ignore
export const FORMATS: Format[] = [
  {
    agency: 'firms', kind: 'hotspot', knownBy: ['acq_date'],
    columns: {
      start: 'acq_date', clock: 'acq_time', satellite: 'satellite', confidence: 'confidence', power: 'frp',
      scan: 'scan', track: 'track', heatSource: 'type',
    },
  },
  {
    agency: 'hms', kind: 'hotspot', knownBy: ['YearDay Satellite'],
    columns: { start: 'YearDay', clock: 'Time', satellite: 'Satellite', power: 'FRP' },
  },
  {
    agency: 'hms', kind: 'smoke', knownBy: ['Density Start', 'Density End', 'Satellite Start End'],
    columns: { density: 'Density', start: 'Start', end: 'End', satellite: 'Satellite' },
  },
  {
    agency: 'nifc', kind: 'incident', knownBy: ['IncidentName IrwinID', 'poly_IncidentName', 'IncidentSize', 'DailyAcres', 'FireDiscoveryDateTime', 'IncidentTypeCategory', 'IncidentName PercentContained'],
    columns: {
      id: 'IrwinID poly_IRWINID UniqueFireIdentifier', name: 'IncidentName poly_IncidentName',
      acres: 'IncidentSize DailyAcres', mappedAcres: 'poly_GISAcres CalculatedAcres', contained: 'PercentContained',
      type: 'IncidentTypeCategory', cause: 'FireCause', start: 'FireDiscoveryDateTime', out: 'FireOutDateTime',
      updated: 'ModifiedOnDateTime_dt ModifiedOnDateTime', mapped: 'poly_PolygonDateTime poly_DateCurrent',
    },
  },
  {
    agency: 'calfire', kind: 'incident', knownBy: ['AcresBurned', 'Name Started'], zone: 'America/Los_Angeles',
    columns: {
      id: 'UniqueId', name: 'Name', acres: 'AcresBurned', contained: 'PercentContained', active: 'IsActive',
      type: 'Type', start: 'Started', updated: 'Updated',
    },
  },
  {
    agency: 'cwfis', kind: 'incident', knownBy: ['stage_of_control', 'firename hectares'],
    columns: { name: 'firename', hectares: 'hectares', stage: 'stage_of_control', type: 'stage_of_control', start: 'startdate' },
  },
  {
    agency: 'cwfis', kind: 'incident', knownBy: ['FIRSTDATE LASTDATE'],
    columns: { hectares: 'AREA', start: 'FIRSTDATE', updated: 'LASTDATE', mapped: 'LASTDATE' },
  },
  {
    agency: 'ciffc', kind: 'incident', knownBy: ['field_agency_fire_id'],
    columns: {
      name: 'field_agency_fire_id', hectares: 'field_fire_size', contained: 'field_percent_contained',
      stage: 'field_stage_of_control_status', prescribed: 'field_fire_was_prescribed',
      cause: 'field_system_fire_cause', updated: 'field_status_date',
    },
  },
  {
    agency: 'bcws', kind: 'incident', knownBy: ['FIRE_NUM STATUS', 'FIRE_NUM CURRENT_SZ', 'FIRE_NUMBER FIRE_STATUS'], dateOnly: true,
    columns: {
      id: 'FIRE_NUM FIRE_NUMBER', name: 'INCIDNT_NM INCIDENT_NAME FIRE_NUM FIRE_NUMBER',
      hectares: 'CURRENT_SZ CURRENT_SIZE FIRE_SIZE_HECTARES', stage: 'STATUS FIRE_STATUS', type: 'FIRE_TYPE',
      cause: 'FIRE_CAUSE', start: 'IGNITN_DT IGNITION_DATE',
    },
  },
  {
    agency: 'mtbs', kind: 'burnScar', knownBy: ['BurnBndAc', 'fire_name year acres'], dateOnly: true,
    columns: { name: 'Incid_Name fire_name', year: 'year', acres: 'BurnBndAc acres', type: 'Incid_Type fire_type', start: 'Ig_Date' },
  },
  {
    agency: 'frap', kind: 'burnScar', knownBy: ['FIRE_NAME ALARM_DATE', 'FIRE_NAME YEAR_ GIS_ACRES'], dateOnly: true,
    columns: { name: 'FIRE_NAME', year: 'YEAR_', acres: 'GIS_ACRES', cause: 'CAUSE', start: 'ALARM_DATE' },
  },
  {
    agency: 'nifc', kind: 'burnScar', knownBy: ['INCIDENT FIRE_YEAR', 'INCIDENT FIRE_YEAR_INT'],
    columns: { name: 'INCIDENT', year: 'FIRE_YEAR_INT FIRE_YEAR', acres: 'GIS_ACRES', type: 'FEATURE_CA' },
  },
  {
    agency: 'nfdb', kind: 'burnScar', knownBy: ['SIZE_HA YEAR'], dateOnly: true,
    columns: { name: 'FIRENAME FIRE_ID', year: 'YEAR', hectares: 'SIZE_HA', prescribed: 'PRESCRIBED', start: 'REP_DATE' },
  },
  {
    agency: 'nbac', kind: 'burnScar', knownBy: ['NFIREID YEAR'],
    columns: { year: 'YEAR', hectares: 'ADJ_HA POLY_HA', prescribed: 'PRESCRIBED' },
  },
];
