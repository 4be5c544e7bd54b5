/** Returns the content of each fenced block of `language`, in order. */
export function findCodeBlocks(markdown: string, language: string): string[] {
  const blocks = [...markdown.matchAll(/^```(\w*)\n(.*?)^```/gms)];
  return blocks.filter((block) => block[1] === language).map((block) => String(block[2]));
}
