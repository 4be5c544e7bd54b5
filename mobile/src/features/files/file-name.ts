export function removeExtension(fileName: string): string {
  return fileName.replace(/(.)\.\w{2,4}$/, '$1');
}
