import { writeFileSync } from "node:fs"
import currentIndexes from "../firestore.indexes.json"
import { getRequiredIndexes } from "./requiredIndexes"

writeFileSync(
	"firestore.indexes.json",
	`${JSON.stringify({ ...currentIndexes, indexes: getRequiredIndexes() }, null, "\t")}\n`,
)
