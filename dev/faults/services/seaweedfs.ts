import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { createPhotoStore, photoStoreEnvironmentSchema } from '@semt/server/adapters/photo-store';

import { findFreePort } from '../../server/server-process';
import type { Programs } from '../programs';
import { createProcessService, type Service } from './service';

const INTERNAL_PORT_FLAGS = [
  'master.port',
  'master.port.grpc',
  'volume.port',
  'volume.port.grpc',
  'filer.port',
  'filer.port.grpc',
  's3.port.grpc',
];

async function listArguments(directory: string, s3Port: number): Promise<string[]> {
  return [
    'server',
    `-dir=${directory}`,
    // By default SeaweedFS listens on the computer's network address.
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.peers=none',
    '-master.volumeSizeLimitMB=100',
    '-volume.max=30',
    `-filer.localSocket=${directory}/filer.sock`,
    '-s3',
    `-s3.port=${s3Port}`,
    '-s3.port.iceberg=0',
    `-s3.localSocket=${directory}/s3.sock`,
    ...(await Promise.all(INTERNAL_PORT_FLAGS.map(async (flag) => `-${flag}=${await findFreePort()}`))),
  ];
}

/** `environment` makes a production server store its photos here. */
export async function createSeaweedFs(
  programs: Programs,
  runDirectory: string,
): Promise<Service & { environment: NodeJS.ProcessEnv }> {
  const directory = path.join(runDirectory, 'seaweedfs');
  await mkdir(directory);
  const s3Port = await findFreePort();
  const environment = {
    S3_ENDPOINT: `http://127.0.0.1:${s3Port}`,
    S3_BUCKET: 'semt-photos',
    S3_ACCESS_KEY_ID: 'semt',
    S3_SECRET_ACCESS_KEY: randomUUID(),
  };
  const photoStore = await createPhotoStore(photoStoreEnvironmentSchema.parse(environment));

  const service = createProcessService({
    program: programs.weed,
    programArguments: await listArguments(directory, s3Port),
    options: {
      cwd: directory,
      env: {
        PATH: process.env.PATH,
        AWS_ACCESS_KEY_ID: environment.S3_ACCESS_KEY_ID,
        AWS_SECRET_ACCESS_KEY: environment.S3_SECRET_ACCESS_KEY,
      },
    },
    logPath: path.join(runDirectory, 'seaweedfs.log'),
    stopSignal: 'SIGKILL',
    // SeaweedFS creates the bucket at its administrator's first write.
    assertReady: () => photoStore.writeFile('ready.jpg', Buffer.alloc(4096)),
  });
  return { ...service, environment };
}
