import { rm } from 'node:fs/promises';

import { PHOTO_LIMITS } from '@semt/domain';
import type { Request, RequestHandler } from 'express';
import multer from 'multer';

import { ApiError } from '../../http/api-error';

// Uploads wait in the system's temporary directory, so that their number does not affect the server's memory.
const parseMultipartBody = multer({
  storage: multer.diskStorage({}),
  limits: { fileSize: PHOTO_LIMITS.maxMegabytes * 1024 * 1024, files: 1, fields: 10, fieldSize: 1024 },
}).single('file');

function convertUploadError(error: Error): Error {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('payload_too_large', `file exceeds the limit of ${PHOTO_LIMITS.maxMegabytes} MB`);
  }
  // A failed system call, such as a write to a full disk, is the server's error.
  if ('syscall' in error) {
    return error;
  }
  const code = error instanceof multer.MulterError ? 'invalid_value' : 'malformed_request';
  return new ApiError(code, `Body must be multipart/form-data with one file in the field "file": ${error.message}`);
}

const parser: RequestHandler = (request, response, next) => {
  parseMultipartBody(request, response, (error?: unknown) => next(error && convertUploadError(error as Error)));
};

/** The `upload` of a route whose handler calls `consumeUploadedFile`. */
export const PHOTO_UPLOAD = { contentType: 'multipart/form-data', parser };

/** Runs `operation` on the uploaded temporary file, and then removes the file. */
export async function consumeUploadedFile<Result>(
  { file }: Request,
  operation: (filePath: string) => Promise<Result>,
): Promise<Result> {
  if (!file) {
    throw new ApiError('invalid_value', 'file is missing, expected a multipart/form-data body with that field');
  }
  try {
    return await operation(file.path);
  } finally {
    await rm(file.path, { force: true });
  }
}
