import { Failure } from "@osf/core/failure";
import type { Context } from "../context";
import type { ErrorBody } from "@osf/core/sync/wire";
import type { ErrorRequestHandler } from "express";
import type * as z from "zod";

const STATUS_BY_CODE = {
  bad_request: 400,
  unauthorized: 401,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  storage_full: 507,
};
type Code = keyof typeof STATUS_BY_CODE;

export function refusal(code: Code, message: string): Failure<Code> {
  return new Failure(code, message);
}

export function parse<T>(
  schema: z.ZodType<T>,
  value: unknown,
  name = "body",
): T {
  const { success, data, error } = schema.safeParse(value);
  if (success) return data;
  const { path, message } = error.issues[0]!;
  throw refusal("bad_request", `${path.join(".") || name}: ${message}`);
}

/** Express and its body parsers throw errors that carry a status. */
function asRefusal(error: unknown): Failure<Code> | undefined {
  if (error instanceof Failure && error.code in STATUS_BY_CODE) return error;
  const {
    status = 500,
    type,
    limit,
  } = Object(error) as { status?: number; type?: string; limit?: number };
  if (status === 413)
    return refusal("too_large", `The body is larger than ${limit} bytes.`);
  if (type === "entity.parse.failed")
    return refusal("bad_request", "The body is not valid JSON.");
  return status < 500
    ? refusal(
        "bad_request",
        `The request could not be read (${type ?? "malformed path"}).`,
      )
    : undefined;
}

export function answerErrors({ logFault }: Context): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const known = asRefusal(error);
    if (!known)
      logFault(`${request.method} ${request.route?.path ?? ""}`, error);
    const body: ErrorBody = known
      ? { error: known.code, message: known.message }
      : { error: "internal", message: "The server failed. Try again later." };
    response.status(known ? STATUS_BY_CODE[known.code] : 500).json(body);
  };
}
