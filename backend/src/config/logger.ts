import winston from 'winston';

export type Logger = winston.Logger;

/** Writes one JSON object a line. Never pass it a token, a code, an e-mail address or a position. */
export function createLogger(level: 'http' | 'info' | 'warn' | 'error'): Logger {
  return winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });
}

/** The loggable fields of an error. Other fields, such as PostgreSQL's `detail`, can hold row values. */
export function serializeError(error: unknown): { message: string; stack?: string } {
  return error instanceof Error ? { message: error.message, stack: error.stack } : { message: String(error) };
}
