/** Returns a function that starts a request unless one with the same `key` is pending, whose result it shares. */
export function createRequestDeduplicator<Result>() {
  const pendingRequests = new Map<string, Promise<Result>>();

  return (key: string, startRequest: () => Promise<Result>): Promise<Result> => {
    const request = pendingRequests.get(key) ?? startRequest().finally(() => pendingRequests.delete(key));
    pendingRequests.set(key, request);
    return request;
  };
}
