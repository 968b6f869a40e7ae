import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { sensorTypes } from '@sensor-companion/core/sensorTypes';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { startPhone } from '../support/fakeNativeModules';

// The phone's entry file with its real screens, libraries' JavaScript and server. The preview
// cannot show what only a phone refuses, such as an import of a web twin or text outside <Text>.

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));

const patiently = { timeout: 30_000 };
let server, runtime, testing, errors;

const press = async (name, role = 'button') =>
  testing.fireEvent.press(await testing.screen.findByRole(role, { name }, patiently));

beforeAll(async () => {
  server = fork(require.resolve('../support/serveHousehold'), { execArgv: ['--import', 'tsx'] });
  const [link] = await once(server, 'message');

  const { native, reactNative } = startPhone();
  Object.assign(native.RNPermissions.statuses, { BLUETOOTH: 'denied', BLUETOOTH_SCAN: 'denied' });
  reactNative.Linking.getInitialURL.mockResolvedValue(link);
  const register = jest.spyOn(reactNative.AppRegistry, 'registerComponent');
  const runtimes = jest.spyOn(require('../../App/Stores/runtime'), 'createRuntime');
  errors = jest.spyOn(console, 'error');
  // Replies from a real server come when they come, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  testing = require('@testing-library/react-native/pure');

  require('../../index');
  runtime = runtimes.mock.results[0].value;
  const Root = register.mock.calls[0][1]();
  await testing.render(require('react').createElement(Root));
  await press('Sign in');
}, 300_000);

afterAll(async () => {
  await testing?.cleanup();
  runtime?.stop();
  server.disconnect();
  await once(server, 'exit');
});

test.each(sensorTypes.map(({ id }) => id))(
  'opened by its sign-in link, the app shows the Dashboard, History and Settings of a %s sensor',
  async type => {
    await press(new RegExp(`^My ${type},`));
    await press(/History/);
    await testing.screen.findByText('Week', {}, patiently);
    await press('Back');
    await testing.fireEvent.press(await testing.screen.findByText('Settings', {}, patiently));
    await testing.screen.findByText('Remove sensor', {}, patiently);
    await press('Back');
    await press('Back');
    expect(errors.mock.calls).toEqual([]);
  },
);
