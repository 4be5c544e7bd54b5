import { type FileHandle, open } from 'node:fs/promises';

// An MP4 file is a tree of boxes. Each starts with a 32-bit size and a four-character type.
const HEADER_BYTES = 8;
const EXTENDED_HEADER_BYTES = 16;
const SAMPLE_DESCRIPTION_PATH = ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsd'];
// The version, flags and entry count that precede the entries of `stsd`.
const SAMPLE_DESCRIPTION_PREFIX_BYTES = 8;

const UNSUPPORTED_CODEC_NAMES: Record<string, string> = {
  hvc1: 'H.265',
  hev1: 'H.265',
  av01: 'AV1',
  vp09: 'VP9',
  mp4v: 'MPEG-4 Part 2',
};

interface ByteRange {
  start: number;
  end: number;
}

/** `start` and `end` enclose the box's content. */
type Box = ByteRange & { type: string };

async function readBoxes(file: FileHandle, { start, end }: ByteRange): Promise<Box[]> {
  const boxes: Box[] = [];
  let position = start;
  while (position + HEADER_BYTES <= end) {
    const { buffer } = await file.read({ buffer: Buffer.alloc(EXTENDED_HEADER_BYTES), position });
    // Size 1 means that a 64-bit size follows, and size 0 that the box extends to the end.
    const isExtended = buffer.readUInt32BE(0) === 1;
    const size = isExtended ? Number(buffer.readBigUInt64BE(HEADER_BYTES)) : buffer.readUInt32BE(0);
    const contentStart = position + (isExtended ? EXTENDED_HEADER_BYTES : HEADER_BYTES);
    position = size < HEADER_BYTES ? end : Math.min(position + size, end);
    boxes.push({ type: buffer.toString('latin1', 4, HEADER_BYTES), start: contentStart, end: position });
  }
  return boxes;
}

async function listSampleTypes(
  file: FileHandle,
  range: ByteRange,
  [type, ...remainingPath]: string[],
): Promise<string[]> {
  if (type === undefined) {
    const entries = await readBoxes(file, { ...range, start: range.start + SAMPLE_DESCRIPTION_PREFIX_BYTES });
    return entries.map((entry) => entry.type);
  }
  const boxes = (await readBoxes(file, range)).filter((box) => box.type === type);
  return (await Promise.all(boxes.map((box) => listSampleTypes(file, box, remainingPath)))).flat();
}

/** Returns the codec's name if a track has a known video codec other than H.264. Reads only box headers. */
export async function findUnsupportedVideoCodec(path: string): Promise<string | undefined> {
  const file = await open(path);
  try {
    const sampleTypes = await listSampleTypes(
      file,
      { start: 0, end: (await file.stat()).size },
      SAMPLE_DESCRIPTION_PATH,
    );
    return sampleTypes.map((type) => UNSUPPORTED_CODEC_NAMES[type]).find(Boolean);
  } finally {
    await file.close();
  }
}
