import { pino, stdSerializers, type Logger } from 'pino';
import createPrettyStream from 'pino-pretty';

/** Prints readable lines and, unlike the production logger, whole errors. */
export function createDevLogger(level: string): Logger {
  return pino({ level, serializers: { error: stdSerializers.err } }, createPrettyStream({ sync: true }));
}
