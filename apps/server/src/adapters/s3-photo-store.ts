import { DeleteObjectCommand, GetObjectCommand, NoSuchKey, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';

import type { PhotoStore } from './photo-store';

interface S3Settings {
  bucket: string;
  /** Address of an S3-compatible service; undefined for Amazon S3. */
  endpoint: string | undefined;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export class S3PhotoStore implements PhotoStore {
  private readonly bucket: string;
  private readonly client: S3Client;

  constructor({ bucket, endpoint, region, credentials }: S3Settings) {
    this.bucket = bucket;
    this.client = new S3Client({
      endpoint,
      region,
      credentials,
      // Many S3-compatible services support neither bucket host names nor the SDK's default checksums.
      forcePathStyle: endpoint !== undefined,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      // Both attempts time out before the app's own timeout of 15 s.
      maxAttempts: 2,
      requestHandler: { connectionTimeout: 2_000, socketTimeout: 5_000 },
    });
  }

  async writeFile(fileName: string, content: Buffer): Promise<void> {
    await this.client.send(
      new PutObjectCommand({ Bucket: this.bucket, Key: fileName, Body: content, ContentType: 'image/jpeg' }),
    );
  }

  async readFile(fileName: string): Promise<Buffer | undefined> {
    try {
      const { Body: body } = await this.client.send(new GetObjectCommand({ Bucket: this.bucket, Key: fileName }));
      return body && Buffer.from(await body.transformToByteArray());
    } catch (error) {
      if (error instanceof NoSuchKey) {
        return undefined;
      }
      throw error;
    }
  }

  async deleteFile(fileName: string): Promise<void> {
    await this.client.send(new DeleteObjectCommand({ Bucket: this.bucket, Key: fileName }));
  }
}
