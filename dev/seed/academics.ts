import type { SeedContext } from "./seedContext"

export async function seedAcademics(_context: SeedContext): Promise<void> {}
