export interface Network {
  /** Reports whether the device has a connection, soon after the call and on every change. */
  watch(listener: (connected: boolean) => void): () => void;
}
