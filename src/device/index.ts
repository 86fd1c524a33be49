import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/src/services';
import type { RouteMapView } from '@/src/services/routeMap';
import { createPlanStore } from '@/src/storage/planStore';

import { systemClock } from './clock';
import { createExporter } from './exporter';
import { createFileInbox } from './fileInbox';
import { createDeviceFileStore } from './fileStore';
import { haptics } from './haptics';
import { locationSource } from './location';
import { createNotifier } from './notifier';
import { permissions } from './permissions';
import { createSpeaker } from './speaker';
import { SystemDateTimePicker } from './SystemDateTimePicker';
import { wakeLock } from './wakeLock';
import { createWatchLink } from './watchLink';

export function createDeviceServices(routeMapView: RouteMapView): Services {
  return {
    clock: systemClock,
    createId: randomUUID,
    keyValueStore: AsyncStorage,
    planStore: createPlanStore(AsyncStorage, createDeviceFileStore()),
    fileInbox: createFileInbox(),
    exporter: createExporter(),
    locationSource,
    permissions,
    wakeLock,
    notifier: createNotifier(),
    haptics,
    speaker: createSpeaker(),
    watchLink: createWatchLink(),
    RouteMapView: routeMapView,
    DateTimePicker: SystemDateTimePicker,
  };
}
