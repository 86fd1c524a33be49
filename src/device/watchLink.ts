import type { z } from 'zod';

import { loadWatchLinkModule, type NativeConnection } from '@/modules/watch-link';
import type { WatchConnection, WatchLink } from '@/src/services/watchLink';
import { createRemovalRequest, watchAckSchema, watchReportSchema } from '@/src/watch/messages';

const rejectUnsupported = () => Promise.reject(new Error('This platform has no WatchLink module'));

const UNSUPPORTED_LINK: WatchLink = {
  getConnection: () => ({ status: 'unsupported' }),
  install: rejectUnsupported,
  remove: rejectUnsupported,
  onAck: () => () => {},
  onConnectionChange: () => () => {},
};

/** The two apps update separately, so a message can be of a version that this one cannot read. */
function decodeMessage<Message>(schema: z.ZodType<Message>, json: string): Message | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

function decodeConnection(connection: NativeConnection): WatchConnection {
  if (connection.status !== 'ready') return connection;
  const { status, watchId, reportJson } = connection;
  const report = reportJson ? decodeMessage(watchReportSchema, reportJson) : null;
  return { status, watchId, report };
}

export function createWatchLink(): WatchLink {
  const nativeModule = loadWatchLinkModule();
  if (!nativeModule) return UNSUPPORTED_LINK;

  return {
    getConnection: () => decodeConnection(nativeModule.getConnection()),

    install: (payload) =>
      nativeModule.transferFile(payload.planId, payload.revision, JSON.stringify(payload)),

    async remove(plan) {
      await nativeModule.cancelFileTransfers(plan.planId);
      await nativeModule.queueMessage(JSON.stringify(createRemovalRequest(plan)));
    },

    onAck(listener) {
      const subscription = nativeModule.addListener('onMessage', ({ json }) => {
        const ack = decodeMessage(watchAckSchema, json);
        if (ack) listener(ack);
      });
      return () => subscription.remove();
    },

    onConnectionChange(listener) {
      const subscription = nativeModule.addListener('onConnectionChange', (connection) =>
        listener(decodeConnection(connection)),
      );
      return () => subscription.remove();
    },
  };
}
