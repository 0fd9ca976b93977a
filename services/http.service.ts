/**
 * Reads the body in native code. RTK Query clones each response, and `expo/fetch` would stream and
 * decode both copies on the JavaScript thread.
 */
export async function fetchBuffered(request: Request): Promise<Response> {
  const response = await fetch(request);
  const { status, headers } = response;
  return new Response((await response.text()) || null, { status, headers });
}
