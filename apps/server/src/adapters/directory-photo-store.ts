import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoStore } from './photo-store';

export class DirectoryPhotoStore implements PhotoStore {
  constructor(private readonly directory: string) {}

  async writeFile(fileName: string, content: Buffer): Promise<void> {
    await mkdir(this.directory, { recursive: true });
    await writeFile(path.join(this.directory, fileName), content);
  }

  async readFile(fileName: string): Promise<Buffer | undefined> {
    try {
      return await readFile(path.join(this.directory, fileName));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
        return undefined;
      }
      throw error;
    }
  }

  deleteFile(fileName: string): Promise<void> {
    return rm(path.join(this.directory, fileName), { force: true });
  }
}
