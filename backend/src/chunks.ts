export function* splitIntoChunks<Value>(values: readonly Value[], chunkSize: number): Generator<Value[]> {
  for (let index = 0; index < values.length; index += chunkSize) yield values.slice(index, index + chunkSize);
}
