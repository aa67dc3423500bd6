interface DriverError {
  code?: string;
  constraint?: string;
  message?: string;
}

/** Drizzle wraps the driver's error; a failed connect or commit arrives bare. */
function driverError(error: unknown): DriverError {
  return error instanceof Error ? ((error.cause ?? error) as DriverError) : {};
}

export function violates(error: unknown, constraint: string): boolean {
  return driverError(error).constraint === constraint;
}

export function isDeadlock(error: unknown): boolean {
  return driverError(error).code === '40P01';
}

/** A row that this work points to was deleted while it ran. */
export function isLostReference(error: unknown): boolean {
  return driverError(error).code === '23503';
}

/** The database cannot be reached, or is starting or stopping. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = driverError(error);
  // pg gives its own connection errors a message and no code.
  return (
    /^(?:08|57P|53300|ECONN|EPIPE|ETIMEDOUT)/.test(code) ||
    /^Connection terminated|when trying to connect|not queryable/.test(message)
  );
}
