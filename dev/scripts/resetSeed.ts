// Empties the running emulators and seeds them again. Arguments name the areas to seed; none means all.
import { clearEmulators } from "../emulators/clearEmulators"
import { seedDatabase } from "../seed/seedDatabase"

void clearEmulators().then(() => seedDatabase(process.argv.slice(2)))
