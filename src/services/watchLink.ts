import type { PlanRevision, WatchAck, WatchReport } from '@/src/watch/messages';
import type { WatchPayload } from '@/src/watch/payload';

import type { Unsubscribe } from './subscription';

/** `unsupported` is a device that cannot pair with an Apple Watch, such as an Android phone. */
export type UnavailableStatus = 'unsupported' | 'activating' | 'unpaired' | 'app_not_installed';

export type WatchConnection =
  | { readonly status: UnavailableStatus }
  | {
      /** Messages can be queued. The watch itself may be out of range. */
      readonly status: 'ready';
      /** Differs for each watch, and for each installation of the watch app. */
      readonly watchId: string;
      /** The watch's latest report; null until the watch app has run. */
      readonly report: WatchReport | null;
    };

/** The system queues what is sent, and delivers it even if this app has since been killed. */
export interface WatchLink {
  getConnection(): WatchConnection;
  /** Resolves once the file has reached the watch. Only an acknowledgement means installed. */
  install(payload: WatchPayload): Promise<void>;
  /** Cancels the plan's queued files, and resolves once the request is queued. */
  remove(plan: PlanRevision): Promise<void>;
  /** The first listener also receives the acknowledgements that arrived before it. */
  onAck(listener: (ack: WatchAck) => void): Unsubscribe;
  onConnectionChange(listener: (connection: WatchConnection) => void): Unsubscribe;
}
