export interface WatchLink {
  remove(planId: string): Promise<void>;
}
