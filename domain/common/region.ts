/** The Cloud Functions region that the server deploys to and the app calls. */
export const FUNCTIONS_REGION = "europe-west1"
