import type { SeedContext } from "./seedContext"

export async function seedCertificates(_context: SeedContext): Promise<void> {}
