export interface NetworkService {
  /** Calls `listener` with the current state, then on every change. */
  subscribeToConnection(listener: (isOnline: boolean) => void): () => void;
}
