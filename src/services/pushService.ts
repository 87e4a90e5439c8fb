export async function unregisterPushToken(): Promise<void> {}
