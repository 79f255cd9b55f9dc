import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { findFreePort } from '../../server/server-process';
import type { Programs } from '../programs';
import { createProcessService, type Service } from './service';

/** The proxy settings are those of docs/deployment.md. The paths replace nginx's defaults under /var and /run. */
function createConfiguration(host: string, instanceUrls: string[]): string {
  return `
    daemon off;
    pid nginx.pid;
    error_log stderr;
    events {}
    http {
      access_log off;
      ${['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((name) => `${name}_temp_path ${name};`).join(' ')}

      upstream semt {
        ${instanceUrls.map((url) => `server ${new URL(url).host};`).join(' ')}
        keepalive 32;
      }
      server {
        listen ${host};
        client_max_body_size 30m;
        location / {
          proxy_pass http://semt;
          proxy_http_version 1.1;
          proxy_set_header Connection "";
          proxy_set_header X-Forwarded-For $proxy_add_x_forwarded_for;
          proxy_connect_timeout 2s;
        }
      }
    }`;
}

export async function createNginx(
  programs: Programs,
  runDirectory: string,
  instanceUrls: string[],
): Promise<Service & { url: string }> {
  const host = `127.0.0.1:${await findFreePort()}`;
  const url = `http://${host}`;
  await writeFile(path.join(runDirectory, 'nginx.conf'), createConfiguration(host, instanceUrls));

  const service = createProcessService({
    program: programs.nginx,
    programArguments: ['-p', runDirectory, '-c', 'nginx.conf', '-e', 'stderr'],
    logPath: path.join(runDirectory, 'nginx.log'),
    stopSignal: 'SIGTERM',
    assertReady: () => fetch(`${url}/health`),
  });
  return { ...service, url };
}
