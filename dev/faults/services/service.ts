import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { open } from 'node:fs/promises';

import { waitUntil } from '../wait-until';

/** A server that keeps its address and its data from one start to the next. */
export interface Service {
  /** Resolves once the server answers. */
  start(): Promise<void>;
  /** Also succeeds when the server is not running. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface ProcessSettings {
  program: string;
  programArguments: string[];
  options?: SpawnOptions;
  logPath: string;
  stopSignal: NodeJS.Signals;
  /** Rejects until the server is ready. */
  assertReady(): Promise<unknown>;
}

export function createProcessService(settings: ProcessSettings): Service {
  const { program, programArguments, options, logPath, stopSignal, assertReady } = settings;
  let child: ChildProcess | undefined;
  let exit: Promise<unknown> | undefined;

  async function isReady(): Promise<boolean> {
    if (child?.exitCode !== null) {
      throw new Error(`program=${program} ended with exitCode=${child?.exitCode}, see ${logPath}`);
    }
    return assertReady().then(
      () => true,
      () => false,
    );
  }

  return {
    async start() {
      const logFile = await open(logPath, 'a');
      child = spawn(program, programArguments, { ...options, stdio: ['ignore', logFile.fd, logFile.fd] });
      exit = once(child, 'exit');
      await logFile.close();
      await waitUntil(`program=${program} is ready`, isReady);
    },
    async stop(signal = stopSignal) {
      child?.kill(signal);
      await exit;
    },
  };
}
