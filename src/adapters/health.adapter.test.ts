import { Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { healthAdapter } from './health.adapter';

const mockPhone = { hasHealthStore: true, hasPermission: true };
const mockPermissions = () =>
  mockPhone.hasPermission ? [{ accessType: 'read', recordType: 'HeartRate' }] : [];

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  isHealthDataAvailable: () => mockPhone.hasHealthStore,
  requestAuthorization: () => Promise.resolve(mockPhone.hasPermission),
  getRequestStatusForAuthorization: () => Promise.resolve(mockPhone.hasPermission ? 2 : 1),
  queryQuantitySamples: () =>
    Promise.resolve([
      { startDate: new Date(1000), quantity: 140 },
      { startDate: new Date(2000), quantity: 150 },
    ]),
}));

// Health Connect returns one sample on each page.
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
  getSdkStatus: () => Promise.resolve(mockPhone.hasHealthStore ? 3 : 1),
  initialize: () => Promise.resolve(true),
  requestPermission: jest.fn(() => Promise.resolve(mockPermissions())),
  getGrantedPermissions: () => Promise.resolve(mockPermissions()),
  readRecords: (_type: string, { pageToken }: { pageToken?: string }) => {
    const sample = {
      time: new Date(pageToken ? 2000 : 1000).toISOString(),
      beatsPerMinute: pageToken ? 150 : 140,
    };
    return Promise.resolve({ records: [{ samples: [sample] }], pageToken: pageToken ? null : 'page-2' });
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockPhone, { hasHealthStore: true, hasPermission: true });
});

it("uses the platform's health store", () => {
  expect(healthAdapter.storeName).toBe(Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect');
});

it.each([
  ['granted', {}],
  ['denied', { hasPermission: false }],
  ['unavailable', { hasHealthStore: false }],
])('reports %s access', async (expectedAccess, phone) => {
  Object.assign(mockPhone, phone);

  expect(await healthAdapter.requestAccess()).toBe(expectedAccess);
});

it('reads every sample of the interval', async () => {
  expect(await healthAdapter.readHeartRate(0, 3000)).toEqual([
    { t: 1000, beatsPerMinute: 140 },
    { t: 2000, beatsPerMinute: 150 },
  ]);
});

it('reads nothing, and shows no prompt, without permission', async () => {
  mockPhone.hasPermission = false;

  expect(await healthAdapter.readHeartRate(0, 3000)).toEqual([]);
  expect(HealthConnect.requestPermission).not.toHaveBeenCalled();
});

it('reads nothing on a phone without a health store', async () => {
  mockPhone.hasHealthStore = false;

  expect(await healthAdapter.readHeartRate(0, 3000)).toEqual([]);
});
