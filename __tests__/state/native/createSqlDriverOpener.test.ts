import { NitroSQLite } from 'react-native-nitro-sqlite';
import { createSqlDriverOpener } from '../../../src/state/native/createSqlDriverOpener';

jest.mock('react-native-nitro-sqlite', () => ({
  NitroSQLite: { open: jest.fn(), native: { close: jest.fn() } },
}));

const executeAsync = jest.fn();
let isOpen = false;

beforeEach(() => {
  jest.clearAllMocks();
  isOpen = false;
  executeAsync.mockResolvedValue({ rows: { _array: [{ value: 1 }] }, rowsAffected: 7 });
  jest.mocked(NitroSQLite.open).mockImplementation(({ name }) => {
    if (isOpen) throw new Error(`Database ${name} is already open.`);
    isOpen = true;
    return { executeAsync } as never;
  });
  jest.mocked(NitroSQLite.native.close).mockImplementation((name) => {
    if (!isOpen) throw new Error(`${name} is not open`);
    isOpen = false;
  });
});

function failNextOpen() {
  jest.mocked(NitroSQLite.open).mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
}

test('executeStatement passes the parameters and resolves with the rows', async () => {
  const driver = await createSqlDriverOpener()();
  expect(await driver.executeStatement('SELECT ? AS value', [1])).toEqual([{ value: 1 }]);
  expect(executeAsync).toHaveBeenCalledWith('SELECT ? AS value', [1]);
});

test("executeStatement rejects with SQLite's error", async () => {
  executeAsync.mockRejectedValue(new Error('database or disk is full'));
  const driver = await createSqlDriverOpener()();
  await expect(driver.executeStatement('COMMIT')).rejects.toThrow('database or disk is full');
});

test('a retried launch reuses the open connection', async () => {
  const openSqlDriver = createSqlDriverOpener();
  await openSqlDriver();
  await openSqlDriver();
  expect(NitroSQLite.open).toHaveBeenCalledTimes(1);
});

test('a connection left by a JavaScript reload is replaced', async () => {
  isOpen = true;
  const driver = await createSqlDriverOpener()();
  expect(await driver.executeStatement('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test('a failed open rejects with its own cause', async () => {
  failNextOpen();
  await expect(createSqlDriverOpener()()).rejects.toThrow('unable to open database file');
});

test('a failed open can be retried', async () => {
  failNextOpen();
  const openSqlDriver = createSqlDriverOpener();
  await expect(openSqlDriver()).rejects.toThrow();
  const driver = await openSqlDriver();
  expect(await driver.executeStatement('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});
