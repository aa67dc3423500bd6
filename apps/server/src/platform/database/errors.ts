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

export function isLockTimeout(error: unknown): boolean {
  return driverError(error).code === '55P03';
}

/** The work was given up for another's sake, and may well succeed if it is sent again. */
export function isContention(error: unknown): boolean {
  const tookTooLong = ['57014', '25P03'].includes(driverError(error).code ?? '');
  return tookTooLong || isLockTimeout(error) || isDeadlock(error);
}

export function isReadOnly(error: unknown): boolean {
  return driverError(error).code === '25006';
}

/** The database cannot be reached, is starting or stopping, is out of disk or takes no writes. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = driverError(error);
  // pg gives its own connection errors a message and no code.
  return (
    isReadOnly(error) ||
    /^(?:08|57P|53100|53300|ECONN|EPIPE|ETIMEDOUT)/.test(code) ||
    /^Connection terminated|when trying to connect|not queryable/.test(message)
  );
}
