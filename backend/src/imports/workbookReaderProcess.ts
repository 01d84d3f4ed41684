import readExcelFile from 'read-excel-file/node';

function trimRow(values: unknown[], maxColumnCount: number): unknown[] {
  const keptValues = values.slice(0, maxColumnCount);
  return keptValues.slice(0, keptValues.findLastIndex((value) => value !== null) + 1);
}

// The child process of readWorkbook. It answers with the worksheets, or false if the file is unreadable.
process.on('message', ({ bytes, maxColumnCount }: { bytes: Buffer; maxColumnCount: number }) => {
  readExcelFile(bytes).then(
    (worksheets) =>
      process.send?.(
        worksheets.map(({ sheet, data }) => ({
          sheet,
          data: data.map((values) => trimRow(values, maxColumnCount)),
        })),
      ),
    () => process.send?.(false),
  );
});
