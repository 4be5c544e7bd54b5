/** Returns a rejection handler for background work whose failure the user cannot act on. */
export function logFailure(operation: string): (error: unknown) => void {
  return (error) => console.warn(`${operation} failed: ${error instanceof Error ? error.message : error}`);
}
