export class CallFailure extends Error {
  /** `details.code` of the refusal. */
  readonly code: string | undefined;
  /** The callable status, such as INVALID_ARGUMENT, or the HTTP status of a file request. */
  readonly status: string | number;

  constructor(message: string, code: string | undefined, status: string | number) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

interface CallableReply<Result> {
  result: Result;
  error?: { message: string; status: string; details?: { code?: string } };
}

/** Speaks the callable protocol directly, so that many users can share one process. */
export async function postCallable<Result>(
  url: string,
  data: unknown,
  idToken?: string,
  headers?: Record<string, string>,
): Promise<Result> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      ...headers,
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  const { result, error } = (await response.json()) as CallableReply<Result>;
  if (error) throw new CallFailure(`${url}: ${error.message}`, error.details?.code, error.status);
  return result;
}

/** Requests a signed file URL, and throws its refusal as a `CallFailure`. */
export async function fetchFileUrl(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (response.ok) return response;
  const { code } = (await response.json()) as { code?: string };
  throw new CallFailure(`File request refused with code ${code}`, code, response.status);
}

export function createUploadInit(bytes: Uint8Array): RequestInit {
  const headers = { 'Content-Type': 'application/pdf' };
  return { method: 'PUT', headers, body: new Uint8Array(bytes) };
}

export async function putPdf(uploadUrl: string, bytes: Uint8Array) {
  const response = await fetchFileUrl(uploadUrl, createUploadInit(bytes));
  return (await response.json()) as { sha256: string; pageCount: number };
}
