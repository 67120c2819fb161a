type ImageSize = { width: number; height: number }

const PNG_END = Buffer.from("IEND")
const JPEG_END = Buffer.from("ffd9", "hex")
// Baseline, extended and progressive.
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2]
const JPEG_FRAME_HEADER_BYTES = 9

/** Reads the size from the header without decoding. Returns null for a truncated file. */
export function readPngSize(bytes: Buffer): ImageSize | null {
	if (!bytes.includes(PNG_END, 24)) return null
	return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) }
}

/** Reads the size from the frame header without decoding. Returns null for a truncated file. */
export function readJpegSize(bytes: Buffer): ImageSize | null {
	// After the 2-byte signature, each segment is a 2-byte marker and a length that counts itself.
	for (
		let offset = 2;
		offset + JPEG_FRAME_HEADER_BYTES <= bytes.length;
		offset += 2 + bytes.readUInt16BE(offset + 2)
	) {
		if (JPEG_FRAME_MARKERS.includes(bytes.readUInt16BE(offset))) {
			if (!bytes.includes(JPEG_END, offset)) return null
			return { height: bytes.readUInt16BE(offset + 5), width: bytes.readUInt16BE(offset + 7) }
		}
	}
	return null
}
