/** The register's rows, keyed by column header. A cell keeps its CSV quotes. */
export function parseRegister(bytes: Buffer): Record<string, string>[] {
  const [headers = [], ...rows] = new TextDecoder('utf-16le')
    .decode(bytes)
    .trimEnd()
    .split('\r\n')
    .map((line) => line.split('\t'));
  return rows.map((cells) =>
    Object.fromEntries(cells.map((cell, index) => [headers[index], cell])),
  );
}
