import type { SeedContext } from "./seedContext"

export async function seedRewards(_context: SeedContext): Promise<void> {}
