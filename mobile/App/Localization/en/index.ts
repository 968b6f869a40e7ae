import common from './common.json';
import dashboard from './dashboard.json';
import home from './home.json';
import sensorTypes from './sensorTypes.json';

export const en = {
  common,
  dashboard,
  home,
  sensorTypes,
};
