import air from './air.json';
import alerts from './alerts.json';
import charts from './charts.json';
import common from './common.json';
import fire from './fire.json';
import fireDetail from './fireDetail.json';
import glance from './glance.json';
import home from './home.json';
import map from './map.json';
import places from './places.json';
import records from './records.json';
import samples from './samples.json';
import settings from './settings.json';
import station from './station.json';
import sun from './sun.json';

export const en = {
  ...common,
  air,
  alerts,
  charts,
  fire,
  fireDetail,
  glance,
  home,
  map,
  places,
  records,
  samples,
  settings,
  station,
  sun,
};
