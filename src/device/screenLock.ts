/** A phone's own lock: biometrics or a passcode. */
export interface ScreenLock {
  isConfigured(): Promise<boolean>;
  /** Resolves to false if the prompt is cancelled. A failed check rejects with a `DeviceError`. */
  authenticateOwner(promptMessage: string): Promise<boolean>;
}
