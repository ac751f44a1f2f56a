export type CatalogErrorKind =
  /** The device has no connection, so no request was sent. */
  | "offline"
  /** The request was sent and its connection failed. */
  | "network"
  | "timeout"
  | "notFound"
  | "unauthorized"
  | "rateLimited"
  | "invalidResponse"
  | "server";

export class CatalogError extends Error {
  readonly kind: CatalogErrorKind;

  constructor(kind: CatalogErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "CatalogError";
    this.kind = kind;
  }
}

const ERROR_KINDS_BY_STATUS: Readonly<Record<number, CatalogErrorKind>> = {
  401: "unauthorized",
  403: "unauthorized",
  404: "notFound",
  429: "rateLimited",
};

export function createStatusError(status: number): CatalogError {
  const kind = ERROR_KINDS_BY_STATUS[status] ?? "server";
  return new CatalogError(kind, `The catalog responded with HTTP status ${status}`);
}

/** Returns null unless `error` is a `CatalogError`. */
export function getCatalogErrorKind(error: unknown): CatalogErrorKind | null {
  return error instanceof CatalogError ? error.kind : null;
}
