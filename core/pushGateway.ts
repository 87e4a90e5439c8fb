export interface PushMessage {
  title: string;
  body: string;
}

/** An operator's push vendor. The app uses `register` and `onReceive`; the server uses `send`. */
export interface PushGateway {
  /** Resolves to this device's token. */
  register(userId: string): Promise<string>;
  /** Returns the function that unsubscribes `handler`. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  send(userId: string, title: string, body: string): Promise<void>;
}
