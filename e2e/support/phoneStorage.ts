// In a browser, the app's AsyncStorage is one store of this IndexedDB database.
const DATABASE = 'sensor-companion';

/** Writes `entries`, if any, and gives all that is stored. The app must have run once. */
export const phoneStorage = (page, entries = {}) =>
  page.evaluate(
    async ([name, written]) => {
      const result = request =>
        new Promise(done => (request.onsuccess = () => done(request.result)));
      const database = await result(window.indexedDB.open(name));
      const [storeName] = database.objectStoreNames;
      const change = database.transaction(storeName, 'readwrite');
      const store = change.objectStore(storeName);
      Object.entries(written).forEach(([key, value]) => store.put(value, key));
      const [keys, values] = [store.getAllKeys(), store.getAll()];
      await new Promise(done => (change.oncomplete = done));
      database.close();
      return Object.fromEntries(keys.result.map((key, index) => [key, values.result[index]]));
    },
    [DATABASE, entries],
  );

export const storedText = async page => Object.values(await phoneStorage(page)).join('\n');

/** Puts chunks of 250 temperatures into the stored queue. The one at `damaged` is cut short. */
export function storeBacklog(page, { accountId, sensorId, chunks, damaged }) {
  const rows = Array.from({ length: 250 }, (_, row) => [0, row * 1000, 'temperature', 4, 10, null]);
  const text = JSON.stringify({ sensors: [sensorId], rows });
  const entries = Array.from({ length: chunks }, (_, chunk) => {
    const first = Date.parse('2026-01-01') + chunk * 250_000;
    const key = `queue.v1.${accountId}.${chunk}.250.${first}.${first + 249_000}`;
    return [key, chunk === damaged ? text.slice(0, 99) : text];
  });
  return phoneStorage(page, Object.fromEntries(entries));
}
