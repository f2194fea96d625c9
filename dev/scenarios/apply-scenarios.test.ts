import { isStale } from '@/domain/date';
import type { Dependencies } from '@/hooks/use-dependencies';
import { createUserDataStore } from '@/storage/user-data-store';
import { createFakeDevice } from '@test/fake-device';
import { createFakeStorage } from '@test/fake-storage';

import { applyScenarios } from './apply-scenarios';
import { parseScenarioNames } from './scenario-names';
import { buildSampleDataset } from '../sample/sample-dataset';

const baseDependencies = {
  dataset: buildSampleDataset(),
  storage: createFakeStorage(),
  device: createFakeDevice(),
};

function createDependencies(scenarios: string): Dependencies {
  return applyScenarios(baseDependencies, parseScenarioNames(scenarios));
}

async function loadState(scenarios: string) {
  const store = createUserDataStore(createDependencies(scenarios));
  await store.getState().actions.loadUserData();
  return store.getState();
}

test('changes nothing without a scenario', () => {
  expect(createDependencies('')).toBe(baseDependencies);
});

test('rejects an unknown scenario', () => {
  expect(() => createDependencies('slovak,typo')).toThrow('Unknown scenario "typo"');
});

test("leaves the device's own storage untouched", async () => {
  await createDependencies('czech').storage.multiSet([['key', 'text']]);

  expect(baseDependencies.storage.entries.size).toBe(0);
});

test.each([
  ['czech', { loadStatus: 'ready', settings: { districtId: 'CZ0204', uiLanguage: 'cs' } }],
  ['slovak', { loadStatus: 'ready', settings: { districtId: 'SK0417', uiLanguage: 'sk' } }],
  ['first-run', { settings: { districtId: null, onboarded: false } }],
  ['corrupt-storage', { loadStatus: 'ready', hasCorruptionNotice: true }],
  ['failed-read', { loadStatus: 'read_failed' }],
  ['newer-version', { loadStatus: 'newer_version' }],
])('%s loads as %j', async (scenarios, expectedState) => {
  expect(await loadState(scenarios)).toMatchObject(expectedState);
});

test.each(['shortlist', 'slovak, shortlist'])('%s loads six saved items', async (scenarios) => {
  expect((await loadState(scenarios)).savedItems.size).toBe(6);
});

test('failed-write rejects a write', async () => {
  await expect(createDependencies('failed-write').storage.multiSet([['key', 'text']])).rejects.toThrow();
});

test.each([
  ['tel:155', false],
  ['mailto:info@lipa.example', true],
])('no-telephony makes canOpenUrl(%s) return %s', async (url, expectedResult) => {
  expect(await createDependencies('no-telephony').device.canOpenUrl(url)).toBe(expectedResult);
});

test('large-font doubles the system font scale', () => {
  expect(createDependencies('large-font').device.getSystemFontScale()).toBe(2);
});

test('stale-data makes the dataset stale', () => {
  const { dataset, device } = createDependencies('stale-data');

  expect(isStale(dataset.directories.CZ.country.dataDate, device.getCurrentTime())).toBe(true);
});

test('render-error throws when a list is read', () => {
  const { dataset } = createDependencies('render-error');

  expect(() => dataset.directories.CZ.listingsByDistrictId).toThrow('Scenario "render-error"');
});
