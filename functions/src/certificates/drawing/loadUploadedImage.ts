import { execFile } from "node:child_process"
import { promisify } from "node:util"
import { type Image, loadImage } from "@napi-rs/canvas"

/** Decodes standard input with the module that its first argument names. */
const DECODE_SCRIPT = "require(process.argv[1]).loadImage(process.stdin)"
const DECODE_TIMEOUT_MS = 20_000

/** `loadImage` ends its process with SIGSEGV on a damaged header, so a child process decodes `bytes` first. */
export async function loadUploadedImage(bytes: Buffer): Promise<Image> {
	const nodeArguments = ["--eval", DECODE_SCRIPT, require.resolve("@napi-rs/canvas")]
	const decoding = promisify(execFile)(process.execPath, nodeArguments, { timeout: DECODE_TIMEOUT_MS })
	// A write fails only when the child has exited, which `decoding` reports.
	decoding.child.stdin?.on("error", () => {}).end(bytes)
	await decoding
	return loadImage(bytes)
}
