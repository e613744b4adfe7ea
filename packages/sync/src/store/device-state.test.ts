import { expect, test } from 'vitest';
import { sqliteDriver } from '../testing';
import { LocalDatabase } from './database';
import { DeviceValues } from './device-state';
import { migrate } from './migrations';

test('a burst of values for one key is one write, of the last', async () => {
  const driver = sqliteDriver();
  let writes = 0;
  const database = new LocalDatabase({ ...driver, run: (sql, params) => (writes++, driver.run(sql, params)) });
  await migrate(database);
  const device = new DeviceValues(database);

  await Promise.all([1, 2, 3].map((taps) => device.set('count', taps)));
  expect([await device.get('count'), writes]).toEqual([3, 1]);

  await Promise.all([device.set('count', 4), device.set('other', 'kept'), device.set('count', undefined)]);
  expect([await device.get('count'), await device.get('other')]).toEqual([undefined, 'kept']);
});
