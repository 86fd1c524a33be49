import type { Services } from '@/src/services';

// SCAFFOLD
export function createDocumentStandIns() {
  return { exporter: { deleteAllExports: async () => {} } } as Pick<
    Services,
    'fileInbox' | 'exporter'
  >;
}
