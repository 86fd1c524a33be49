import { SvgRouteMap } from '@/components/route/SvgRouteMap';
import type { Services } from '@/src/services';
import { createPlanStore } from '@/src/storage/planStore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createAlertStandIns } from './alerts';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createDocumentStandIns } from './documents';
import { createGpsSimulator } from './gps';
import { createPermissionStandIns } from './permissions';
import { createStorageStandIns } from './storage';
import { createVirtualClock } from './virtualClock';
import { createWatchSimulator } from './watch';

export function createStandIns() {
  const clock = createVirtualClock();
  const storage = createStorageStandIns(AsyncStorage);
  const documents = createDocumentStandIns();
  const access = createPermissionStandIns();
  const alerts = createAlertStandIns(clock, access.permissions);
  const gps = createGpsSimulator(clock, access.permissions);
  const watch = createWatchSimulator(clock, gps);

  const services: Services = {
    clock,
    createId: randomUUID,
    keyValueStore: storage.keyValueStore,
    planStore: createPlanStore(storage.keyValueStore, storage.fileStore),
    fileInbox: documents.fileInbox,
    exporter: documents.exporter,
    locationSource: gps.locationSource,
    permissions: access.permissions,
    wakeLock: access.wakeLock,
    notifier: alerts.notifier,
    haptics: alerts.haptics,
    speaker: alerts.speaker,
    watchLink: watch.watchLink,
    RouteMapView: SvgRouteMap,
    DateTimePicker: BrowserDateTimePicker,
  };

  return { services, standIns: { clock, storage, documents, access, alerts, gps, watch } };
}
