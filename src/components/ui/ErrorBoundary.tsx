import { AppError } from "@najma/domain"
import { Component, type ComponentType, type ReactNode } from "react"

export type ErrorFallbackProps = { error: AppError; onRetry: () => void }

type Props = { Fallback: ComponentType<ErrorFallbackProps>; children: ReactNode }
type State = { error: AppError | null }

/** Shows `Fallback` after a render error, which would otherwise terminate a release build. */
export class ErrorBoundary extends Component<Props, State> {
	override state: State = { error: null }

	static getDerivedStateFromError(error: unknown): State {
		return { error: new AppError("unexpected", String(error)) }
	}

	override render(): ReactNode {
		const { Fallback, children } = this.props
		const { error } = this.state
		return error ? <Fallback error={error} onRetry={() => this.setState({ error: null })} /> : children
	}
}
