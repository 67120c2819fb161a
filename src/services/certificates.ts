export type CertificatesServices = object
