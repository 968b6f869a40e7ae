import common from './common.json';
import connection from './connection.json';
import dashboard from './dashboard.json';
import device from './device.json';
import home from './home.json';
import preview from './preview.json';
import sensorTypes from './sensorTypes.json';
import signIn from './signIn.json';

export const en = {
  common,
  connection,
  dashboard,
  device,
  home,
  preview,
  sensorTypes,
  signIn,
};
