import { pino, type DestinationStream, type Logger } from 'pino';

interface LoggedError {
  type: string;
  code?: unknown;
  stackFrames: string[];
}

/** Omits the message and all other fields: PostgreSQL and SMTP errors quote addresses, tokens and positions there. */
function serializeError(error: Error & { code?: unknown }): LoggedError {
  const stackFrames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, code: error.code, stackFrames: stackFrames.map((line) => line.trim()) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
