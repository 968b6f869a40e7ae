import account from './account.json';
import alerts from './alerts.json';
import charts from './charts.json';
import common from './common.json';
import connection from './connection.json';
import dashboard from './dashboard.json';
import device from './device.json';
import history from './history.json';
import home from './home.json';
import link from './link.json';
import pairing from './pairing.json';
import preview from './preview.json';
import sensorTypes from './sensorTypes.json';
import settings from './settings.json';
import setup from './setup.json';
import signIn from './signIn.json';

export const en = {
  account,
  alerts,
  charts,
  common,
  connection,
  dashboard,
  device,
  history,
  home,
  link,
  pairing,
  preview,
  sensorTypes,
  settings,
  setup,
  signIn,
};
