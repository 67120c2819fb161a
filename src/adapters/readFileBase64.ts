import { File } from "expo-file-system"
import type { LocalFile } from "../services/mediaStore"

export function readFileBase64({ uri }: LocalFile): Promise<string> {
	return new File(uri).base64()
}
