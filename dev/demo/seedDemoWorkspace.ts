export async function seedDemoWorkspace(): Promise<void> {}
