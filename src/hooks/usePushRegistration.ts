export function usePushRegistration(_userId: string): void {}
