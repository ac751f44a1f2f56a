import type { ContentfulStatusCode } from "hono/utils/http-status";

/** `code` is TMDB's own `status_code`, which differs from the HTTP status. */
const ERRORS = {
  invalidParameter: { status: 422, code: 5, message: "A request parameter is invalid." },
  unauthorized: { status: 401, code: 7, message: "The access token is missing or invalid." },
  serverError: { status: 500, code: 11, message: "An internal error occurred." },
  invalidPage: { status: 400, code: 22, message: "page must be an integer from 1 to 500." },
  rateLimited: { status: 429, code: 25, message: "The request rate is over the limit." },
  tooManyAppends: { status: 400, code: 27, message: "append_to_response has over 20 entries." },
  notFound: { status: 404, code: 34, message: "The resource you requested could not be found." },
} as const;

/** Thrown by a route to answer with an error in TMDB's format. */
export class TmdbError extends Error {
  readonly status: ContentfulStatusCode;
  readonly body: { success: false; status_code: number; status_message: string };

  constructor(reason: keyof typeof ERRORS) {
    const { status, code, message } = ERRORS[reason];
    super(message);
    this.status = status;
    this.body = { success: false, status_code: code, status_message: message };
  }
}

export function requireResource<Resource>(resource: Resource | undefined): Resource {
  if (resource === undefined) throw new TmdbError("notFound");
  return resource;
}
