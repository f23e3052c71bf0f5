import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import type { HealthGateway, HeartRateSample } from '../gateways/recording.gateways';

const HEALTH_KIT_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const HEALTH_CONNECT_PERMISSION = { accessType: 'read', recordType: 'HeartRate' } as const;

const healthKitAdapter: HealthGateway = {
  storeName: 'Apple Health',

  async requestAccess() {
    if (!HealthKit.isHealthDataAvailable()) return 'unavailable';
    return (await HealthKit.requestAuthorization({ toRead: [HEALTH_KIT_TYPE] })) ? 'granted' : 'denied';
  },

  async readHeartRate(startTimeMs, endTimeMs) {
    if (!HealthKit.isHealthDataAvailable()) return [];
    // A query fails on a phone that has never shown the permission sheet.
    const status = await HealthKit.getRequestStatusForAuthorization({ toRead: [HEALTH_KIT_TYPE] });
    if (status !== HealthKit.AuthorizationRequestStatus.unnecessary) return [];
    const samples = await HealthKit.queryQuantitySamples(HEALTH_KIT_TYPE, {
      filter: { date: { startDate: new Date(startTimeMs), endDate: new Date(endTimeMs) } },
      unit: 'count/min',
      // A limit of 0 returns every sample.
      limit: 0,
    });
    return samples.map((sample) => ({ t: sample.startDate.getTime(), beatsPerMinute: sample.quantity }));
  },
};

async function initializeHealthConnect(): Promise<boolean> {
  const status = await HealthConnect.getSdkStatus();
  return status === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE && HealthConnect.initialize();
}

function allowsHeartRate(permissions: { accessType: string; recordType: string }[]): boolean {
  return permissions.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === 'HeartRate',
  );
}

const healthConnectAdapter: HealthGateway = {
  storeName: 'Health Connect',

  async requestAccess() {
    if (!(await initializeHealthConnect())) return 'unavailable';
    const permissions = await HealthConnect.requestPermission([HEALTH_CONNECT_PERMISSION]);
    return allowsHeartRate(permissions) ? 'granted' : 'denied';
  },

  async readHeartRate(startTimeMs, endTimeMs) {
    if (!(await initializeHealthConnect())) return [];
    if (!allowsHeartRate(await HealthConnect.getGrantedPermissions())) return [];
    const timeRangeFilter = {
      operator: 'between',
      startTime: new Date(startTimeMs).toISOString(),
      endTime: new Date(endTimeMs).toISOString(),
    } as const;
    const samples: HeartRateSample[] = [];
    let pageToken: string | undefined;
    do {
      const page = await HealthConnect.readRecords('HeartRate', { timeRangeFilter, pageToken });
      for (const { time, beatsPerMinute } of page.records.flatMap((record) => record.samples))
        samples.push({ t: Date.parse(time), beatsPerMinute });
      pageToken = page.pageToken;
    } while (pageToken);
    return samples;
  },
};

export const healthAdapter = Platform.OS === 'ios' ? healthKitAdapter : healthConnectAdapter;
