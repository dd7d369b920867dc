/** For the side effects of a trip. A full disk or a refused notification must not stop the alerts. */
export async function logFailure(operationName: string, operation: Promise<unknown>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    console.warn(`${operationName} failed`, error);
  }
}
