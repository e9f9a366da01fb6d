/** Every file goes by the same name, since the server must not believe it. */
export function sheetUpload(content: string | Uint8Array): { body: FormData } {
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(Buffer.from(content))]), 'tickets.csv');
  return { body };
}
