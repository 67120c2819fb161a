import { create } from "zustand"

export type Transfer = { status: "downloading" | "failed"; ratio: number }

/** The unfinished downloads by URL, shared so that a card and its detail screen show the same progress. */
export const useDownloadsStore = create<Record<string, Transfer | undefined>>(() => ({}))

export function setTransfer(url: string, transfer: Transfer | undefined): void {
	useDownloadsStore.setState({ [url]: transfer })
}
