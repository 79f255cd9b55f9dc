import type { ErrorCode } from '@semt/domain';

import { ApiError } from '../../http/api-error';

const MAX_QUOTED_LENGTH = 100;

interface Cell {
  row: number;
  column: string;
  value: string;
}

export function createCellError(code: ErrorCode, { row, column, value }: Cell, cause: string): ApiError {
  const quotedValue = value.slice(0, MAX_QUOTED_LENGTH);
  return new ApiError(code, `Row ${row}: ${column}=${JSON.stringify(quotedValue)} ${cause}`, {
    row,
    column,
    value: quotedValue,
  });
}
