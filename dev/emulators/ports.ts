import { FUNCTIONS_REGION } from "@najma/domain"

/** The "demo-" prefix keeps the Firebase CLI and SDKs away from any real project. */
export const PROJECT_ID = "demo-najma"
export const LOOPBACK_HOST = "127.0.0.1"

export const DEFAULT_PORTS = {
	auth: 9099,
	firestore: 8080,
	functions: 5001,
	metro: 8081,
	preview: 8082,
	hub: 4400,
	logging: 4500,
	firestoreWebsocket: 9150,
	inspector: 9229,
	eventarc: 9299,
	tasks: 9499,
}

/** Where one set of emulators listens. Each port is its default plus `portOffset`. */
export type EmulatorAddress = { host: string; portOffset: number }

export function getPort({ portOffset }: EmulatorAddress, service: keyof typeof DEFAULT_PORTS): number {
	return DEFAULT_PORTS[service] + portOffset
}

export function getHostAndPort(address: EmulatorAddress, service: keyof typeof DEFAULT_PORTS): string {
	return `${address.host}:${getPort(address, service)}`
}

export function getFunctionsUrl(address: EmulatorAddress): string {
	return `http://${getHostAndPort(address, "functions")}/${PROJECT_ID}/${FUNCTIONS_REGION}`
}

/** Returns the address that the environment variables EMULATOR_HOST and PORT_OFFSET select. */
export function getEnvironmentAddress(): EmulatorAddress {
	return {
		host: process.env.EMULATOR_HOST ?? LOOPBACK_HOST,
		portOffset: Number(process.env.PORT_OFFSET ?? 0),
	}
}
