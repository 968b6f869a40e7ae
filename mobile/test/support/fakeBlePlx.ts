import { base64 } from '@scure/base';
import { family, gatt, itag, ruuviUart } from '@sensor-companion/core/protocols';

const characteristics = [family, gatt, itag, ruuviUart].flatMap(Object.values);
const states = {
  on: 'PoweredOn',
  off: 'PoweredOff',
  unauthorized: 'Unauthorized',
  unsupported: 'Unsupported',
};

/** What each OS's half of the library reports for a failure, by its source and its issue tracker. */
const nativeErrors = {
  android: {
    cancelled: { errorCode: 2 },
    bluetoothOff: { errorCode: 102 },
    unauthorized: { errorCode: 101 },
    locationOff: { errorCode: 601 },
    disconnected: { errorCode: 201, attErrorCode: 8 },
    pairingRefused: { errorCode: 402, androidErrorCode: 0x89 },
    staleBond: { errorCode: 201, attErrorCode: 6 },
    failed: { errorCode: 402, androidErrorCode: 0x85 },
  },
  ios: {
    cancelled: { errorCode: 2 },
    bluetoothOff: { errorCode: 102 },
    unauthorized: { errorCode: 101 },
    disconnected: { errorCode: 201, iosErrorCode: 7 },
    pairingRefused: { errorCode: 402, attErrorCode: 15 },
    staleBond: { errorCode: 200, iosErrorCode: 14 },
    failed: { errorCode: 402 },
  },
};

/** The native module of react-native-ble-plx, with a simulated phone for its radio. */
export function createFakeBlePlx({ link, adapter }, os, emit) {
  const connections = new Map();
  const attempts = new Map();
  const monitors = new Map();
  const calls = { createClient: [], startDeviceScan: [], connectToDevice: [] };
  let stopScan = () => {};

  const errorText = ({ reason }) =>
    JSON.stringify({
      ...{ attErrorCode: null, iosErrorCode: null, androidErrorCode: null, reason: null },
      ...(nativeErrors[os][reason] ?? nativeErrors[os].failed),
    });
  const refuse = error => Promise.reject(new Error(errorText(error)));
  const over = (id, work) =>
    connections.has(id)
      ? Promise.resolve(work(connections.get(id))).catch(refuse)
      : refuse({ reason: 'disconnected' });
  const offered = connection => characteristics.filter(each => connection.has(each));

  function ended(id) {
    connections.delete(id);
    [...monitors.values()].filter(each => each.id === id).forEach(each => each.end('disconnected'));
    emit('DisconnectionEvent', [null, { id }]);
  }

  function keep(id, connection) {
    connections.set(id, connection);
    connection.onLost(() => ended(id));
  }

  return {
    calls,
    /** As iOS does when it relaunches the app with a connection still open. */
    restore(id, connection) {
      keep(id, connection);
      emit('RestoreStateEvent', { connectedPeripherals: [{ id }] });
    },

    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    RestoreStateEvent: 'RestoreStateEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener() {},
    removeListeners() {},
    createClient(identifier) {
      calls.createClient.push(identifier);
      adapter.subscribe(state => emit('StateChangeEvent', states[state]));
    },
    state: async () => states[adapter.get()],

    startDeviceScan(serviceUuids, options) {
      calls.startDeviceScan.push([serviceUuids, options]);
      stopScan = link.scan(
        { serviceUuids, serviceDataUuids: [], companyIds: [] },
        ({ localId, rssi, connectable, advertisement: heard }) => {
          const serviceData = Object.entries(heard.serviceData).map(([id, data]) => [
            id,
            base64.encode(data),
          ]);
          emit('ScanEvent', [
            null,
            {
              id: localId,
              rssi,
              isConnectable: connectable,
              name: null,
              localName: heard.name,
              serviceUUIDs: heard.serviceUuids.length > 0 ? heard.serviceUuids : null,
              serviceData: serviceData.length > 0 ? Object.fromEntries(serviceData) : null,
              manufacturerData: heard.manufacturerData && base64.encode(heard.manufacturerData),
            },
          ]);
        },
        error => emit('ScanEvent', [errorText(error), null]),
      );
    },
    stopDeviceScan: () => stopScan(),

    isDeviceConnected: async id => connections.has(id),
    async connectToDevice(id, options) {
      calls.connectToDevice.push(options);
      attempts.set(id, new AbortController());
      keep(
        id,
        await link.connect(id, { timeoutMs: null, signal: attempts.get(id).signal }).catch(refuse),
      );
      return { id };
    },
    async cancelDeviceConnection(id) {
      attempts.get(id)?.abort();
      await over(id, connection => connection.close());
      ended(id);
      return { id };
    },

    discoverAllServicesAndCharacteristicsForDevice: id => over(id, () => ({ id })),
    servicesForDevice: id =>
      over(id, connection =>
        [...new Set(offered(connection).map(({ service }) => service))].map(uuid => ({ uuid })),
      ),
    characteristicsForDevice: (id, wanted) =>
      over(id, connection => offered(connection).filter(({ service }) => service === wanted)),
    readCharacteristicForDevice: (id, service, uuid) =>
      over(id, async connection => ({
        value: base64.encode(await connection.read({ service, uuid })),
      })),
    writeCharacteristicForDevice: (id, service, uuid, value, withResponse) =>
      over(id, async connection => {
        await connection.write({ service, uuid }, base64.decode(value), {
          withoutResponse: !withResponse,
        });
        return {};
      }),
    monitorCharacteristicForDevice: (id, service, uuid, transaction) =>
      over(id, async connection => {
        const notify = value =>
          emit('ReadEvent', [null, { value: base64.encode(value) }, transaction]);
        const stop = await connection.subscribe({ service, uuid }, notify);
        const reason = await new Promise(end => monitors.set(transaction, { id, end }));
        monitors.delete(transaction);
        stop();
        throw { reason };
      }),
    cancelTransaction: async transaction => monitors.get(transaction)?.end('cancelled'),
  };
}
