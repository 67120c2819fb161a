export * from "./operations"
