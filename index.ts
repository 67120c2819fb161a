import { FUNCTIONS_REGION } from "@najma/domain"
import { registerRootComponent } from "expo"
import { initializeApp } from "firebase/app"
import { getFirestore } from "firebase/firestore"
import { getFunctions } from "firebase/functions"
import { createElement } from "react"
import { createDeviceServices } from "./src/adapters/createDeviceServices"
import { getFirebaseConfig } from "./src/adapters/firebaseConfig"
import { createPersistentAuth } from "./src/adapters/persistentAuth"
import { App } from "./src/App"
import { createFirebaseBackend } from "./src/services/firebaseBackend"

const app = initializeApp(getFirebaseConfig())
const functionsUrl = `https://${FUNCTIONS_REGION}-${app.options.projectId}.cloudfunctions.net`
const auth = createPersistentAuth(app)
const backend = createFirebaseBackend(getFirestore(app), getFunctions(app, FUNCTIONS_REGION), functionsUrl)
const services = createDeviceServices(auth, backend)

registerRootComponent(() => createElement(App, { services }))
