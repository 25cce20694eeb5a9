export type Network = {
  /**
   * Use it only to word a failure, never to skip a request: Android can report a working network
   * as unreachable. Never rejects.
   */
  isOnline(): Promise<boolean>;
};
