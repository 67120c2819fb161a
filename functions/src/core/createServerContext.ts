import type { App } from "firebase-admin/app"
import { getAuth } from "firebase-admin/auth"
import { getFirestore } from "firebase-admin/firestore"
import type { Dependencies } from "../dependencies"
import type { ServerContext } from "./context"
import { Database } from "./database"

export function createServerContext(app: App, dependencies: Dependencies): ServerContext {
	return {
		...dependencies,
		auth: getAuth(app),
		database: new Database(getFirestore(app), dependencies.clock),
	}
}
