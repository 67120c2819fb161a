import type { SeedContext } from "./seedContext"

export async function seedDismissal(_context: SeedContext): Promise<void> {}
