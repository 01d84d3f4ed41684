import type { ApiError, ImportKind, Sheet } from '@muselet/domain';
import { parseSheets } from './parseSheets';

export interface ReaderRequest {
  kind: ImportKind;
  bytes: Buffer;
}
export type ReaderResponse = { sheets: Sheet[] } | Pick<ApiError, 'code' | 'message'>;

function sendResponse(response: ReaderResponse): void {
  process.send?.(response);
}

// The entry point of the child process that `readSheets` starts.
process.on('message', ({ kind, bytes }: ReaderRequest) => {
  parseSheets(kind, bytes).then(
    (sheets) => sendResponse({ sheets }),
    ({ code, message }: ApiError) => sendResponse({ code, message }),
  );
});
