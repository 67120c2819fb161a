import path from "node:path"
import { systemClock } from "@najma/domain"
import type { Dependencies } from "../../../functions/src/dependencies"
import { getEnvironmentAddress, getFunctionsUrl } from "../../emulators/ports"
import { createDirectoryMediaStore } from "./directoryMediaStore"
import { createFakePushSender, type FakePushSender } from "./fakePushSender"
import { createFakeVerifiers, type FakeVerifiers } from "./fakeVerifiers"

export type FakeDependencies = Dependencies & FakeVerifiers & { pushSender: FakePushSender }

export function getMediaDirectory(rootDirectory: string): string {
	return path.join(rootDirectory, `dev/.data/media-${getEnvironmentAddress().portOffset}`)
}

export function createFakeDependencies(rootDirectory: string): FakeDependencies {
	return {
		clock: systemClock,
		mediaStore: createDirectoryMediaStore(
			getMediaDirectory(rootDirectory),
			`${getFunctionsUrl(getEnvironmentAddress())}/serveMedia`,
		),
		pushSender: createFakePushSender(),
		...createFakeVerifiers(
			path.join(rootDirectory, `dev/.data/payments-${getEnvironmentAddress().portOffset}`),
		),
	}
}
