import type { SeedContext } from "./seedContext"

export async function seedTasks(_context: SeedContext): Promise<void> {}
