import type { SeedContext } from "./seedContext"

export async function seedSubscription(_context: SeedContext): Promise<void> {}
