import type { Haptics, Notifier, Speaker } from './alerts';
import type { Clock } from './clock';
import type { DateTimePicker } from './dateTimePicker';
import type { Exporter, FileInbox } from './documents';
import type { LocationSource } from './location';
import type { Permissions } from './permissions';
import type { PlanStore } from './planStore';
import type { RouteMapView } from './routeMap';
import type { KeyValueStore } from './storage';
import type { WakeLock } from './wakeLock';
import type { WatchLink } from './watchLink';

/** Everything that the app needs from its platform. The entry point injects it. */
export interface Services {
  readonly clock: Clock;
  readonly createId: () => string;
  readonly keyValueStore: KeyValueStore;
  readonly planStore: PlanStore;
  readonly fileInbox: FileInbox;
  readonly exporter: Exporter;
  readonly locationSource: LocationSource;
  readonly permissions: Permissions;
  readonly wakeLock: WakeLock;
  readonly notifier: Notifier;
  readonly haptics: Haptics;
  readonly speaker: Speaker;
  readonly watchLink: WatchLink;
  readonly RouteMapView: RouteMapView;
  readonly DateTimePicker: DateTimePicker;
}
