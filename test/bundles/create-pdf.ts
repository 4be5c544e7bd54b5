/** Standard CJK fonts, which a PDF may name without embedding them. */
const FONTS = {
  Korean: { name: 'HYSMyeongJo-Medium', encoding: 'UniKS-UCS2-H', ordering: 'Korea1' },
  Japanese: { name: 'HeiseiMin-W3', encoding: 'UniJIS-UCS2-H', ordering: 'Japan1' },
  'Simplified Chinese': { name: 'STSong-Light', encoding: 'UniGB-UCS2-H', ordering: 'GB1' },
  'Traditional Chinese': { name: 'MSung-Light', encoding: 'UniCNS-UCS2-H', ordering: 'CNS1' },
};

interface PdfOptions {
  language?: keyof typeof FONTS;
  /** The size of an unreferenced stream that precedes the pages. */
  paddingBytes?: number;
  /** The text of a comment annotation on every page. */
  comment?: string;
}

function toUtf16Hex(text: string): string {
  return Buffer.from(text, 'utf16le').swap16().toString('hex');
}

function formatStream(content: string): string {
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

function formatFont(language: keyof typeof FONTS): string {
  const { name, encoding, ordering } = FONTS[language];
  return `<< /Type /Font /Subtype /Type0 /BaseFont /${name} /Encoding /${encoding} /DescendantFonts [<<
    /Type /Font /Subtype /CIDFontType0 /BaseFont /${name}
    /CIDSystemInfo << /Registry (Adobe) /Ordering (${ordering}) /Supplement 1 >>
    /FontDescriptor << /Type /FontDescriptor /FontName /${name} /Flags 6 /FontBBox [0 -148 1001 880] >>
  >>] >>`;
}

/** Numbers `objects` from 1. The first one must be the catalog. */
function serializePdf(objects: string[]): Buffer {
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}

/** Returns an A4 PDF with one line of text on each page, in a font that is not embedded. The outline lists each line. */
export function createPdf(
  pageTexts: string[],
  { language = 'Korean', paddingBytes = 0, comment }: PdfOptions = {},
): Buffer {
  const getPageObjectNumber = (pageIndex: number): number => 5 + 2 * pageIndex;
  const pageReferences = pageTexts.map((_, index) => `${getPageObjectNumber(index)} 0 R`);
  const outlineNumber = getPageObjectNumber(pageTexts.length);
  const annotation =
    comment &&
    `<< /Subtype /Text /Name /Comment /Rect [540 720 570 750] /Contents <FEFF${toUtf16Hex(comment)}> >>`;
  return serializePdf([
    `<< /Type /Catalog /Pages 2 0 R /Outlines ${outlineNumber} 0 R >>`,
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pageTexts.length}
      /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >> >>`,
    formatFont(language),
    formatStream(' '.repeat(paddingBytes)),
    ...pageTexts.flatMap((text, index) => [
      `<< /Type /Page /Parent 2 0 R /Annots [${annotation ?? ''}] /Contents ${getPageObjectNumber(index) + 1} 0 R >>`,
      formatStream(`BT /F1 48 Tf 60 720 Td <${toUtf16Hex(text)}> Tj ET`),
    ]),
    `<< /Type /Outlines /First ${outlineNumber + 1} 0 R >>`,
    ...pageTexts.map((text, index) => {
      const next = index + 1 < pageTexts.length ? `/Next ${outlineNumber + index + 2} 0 R` : '';
      return `<< /Title <FEFF${toUtf16Hex(text)}> /Dest [${pageReferences[index]} /Fit] ${next} >>`;
    }),
  ]);
}
