import type { SeedContext } from "./seedContext"

export async function seedEvents(_context: SeedContext): Promise<void> {}
