import type { SeedContext } from "./seedContext"

export async function seedChat(_context: SeedContext): Promise<void> {}
