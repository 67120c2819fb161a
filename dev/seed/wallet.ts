import type { SeedContext } from "./seedContext"

export async function seedWallet(_context: SeedContext): Promise<void> {}
