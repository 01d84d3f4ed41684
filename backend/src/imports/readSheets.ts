import { ApiError, assertImportSize, type ImportRequest, type Sheet } from '@muselet/domain';
import { fork } from 'node:child_process';
import pLimit from 'p-limit';
import { isWorkbook, parseSheets } from './parseSheets';
import type { ReaderRequest, ReaderResponse } from './readerProcess';

/** Text of this size is parsed much faster than a process starts. */
const MAX_INLINE_TEXT_BYTES = 128 * 1024;
const READER_MODULE = new URL('readerProcess.ts', import.meta.url);
const READER_HEAP_MB = 512;
const READER_TIMEOUT_MS = 60_000;
const limitReaders = pLimit(2);

function runReaderProcess(request: ReaderRequest): Promise<Sheet[]> {
  return new Promise((resolve, reject) => {
    const reader = fork(READER_MODULE, {
      cwd: new URL('.', READER_MODULE),
      execArgv: ['--import', 'tsx', `--max-old-space-size=${READER_HEAP_MB}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: READER_TIMEOUT_MS,
    });
    reader.once('message', (response: ReaderResponse) => {
      if ('sheets' in response) resolve(response.sheets);
      else reject(new ApiError(response.code, response.message));
      reader.kill();
    });
    // Both the timeout and an exhausted heap end the process with a signal.
    reader.once('exit', (exitCode, signal) =>
      reject(
        signal === null
          ? new Error(`The reader process exited with code ${exitCode}`)
          : new ApiError('file_too_large', 'The file needs too much memory or time to read'),
      ),
    );
    reader.on('error', reject);
    reader.send(request);
  });
}

/**
 * Reads a workbook or a large CSV file in a process with its own memory and time limits. Parsing 10 MB would block
 * every register for seconds, and a tiny workbook can declare billions of cells.
 */
export async function readSheets({ kind, base64 }: ImportRequest): Promise<Sheet[]> {
  const bytes = Buffer.from(base64, 'base64');
  assertImportSize(bytes.length);
  if (!isWorkbook(bytes) && bytes.length <= MAX_INLINE_TEXT_BYTES) return parseSheets(kind, bytes);
  return limitReaders(() => runReaderProcess({ kind, bytes }));
}
