import { ApiError, MAX_IMPORT_UNZIPPED_BYTES } from '@muselet/domain';
import JSZip from 'jszip';
import { buffer } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';

const WORKSHEET_PATH = /\/worksheets\/[^/]+\.xml$/;
const ERROR_CELL_TYPE = / t="e"(?=[^<>]*>)/g;
/** A cell of type `str` is left out, since its formula can evaluate to empty text. */
const UNCOMPUTED_FORMULA_CELL =
  /<c (r="\w+")(?![^<>]*t="str")[^<>]*><f[^<>]*>[^<]*<\/f>(<v ?\/>|<v><\/v>)?<\/c>/g;

/** read-excel-file reads `#REF!` and a formula with no stored result as blank. As text, they get their row refused. */
function convertFormulaErrorsToText(worksheetXml: string): string {
  return worksheetXml
    .replace(ERROR_CELL_TYPE, ' t="str"')
    .replace(UNCOMPUTED_FORMULA_CELL, '<c $1 t="str"><v>#N/A</v></c>');
}

export async function readWorkbook(bytes: Buffer): Promise<{ sheet: string; data: unknown[][] }[]> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const convertedArchive = new JSZip();
  let unzippedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    // The declared size can be trusted: yauzl fails as soon as an entry exceeds it.
    unzippedBytes += entry.uncompressedSize;
    if (unzippedBytes > MAX_IMPORT_UNZIPPED_BYTES)
      throw new ApiError(
        'file_too_large',
        `The workbook is larger than ${MAX_IMPORT_UNZIPPED_BYTES} bytes unzipped`,
      );
    const content = await buffer(await archive.openReadStreamPromise(entry));
    convertedArchive.file(
      entry.fileName,
      WORKSHEET_PATH.test(entry.fileName)
        ? Buffer.from(convertFormulaErrorsToText(content.toString()))
        : content,
    );
  }
  return readExcelFile(await convertedArchive.generateAsync({ type: 'nodebuffer' }));
}
