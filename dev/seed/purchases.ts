import type { SeedContext } from "./seedContext"

export async function seedPurchases(_context: SeedContext): Promise<void> {}
