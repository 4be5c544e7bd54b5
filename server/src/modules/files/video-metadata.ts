import { MAX_VIDEO_SECONDS } from '@sonbit/contract/video';
import type { InputVideoTrack } from 'mediabunny';
import { InputFileError } from '../../import/file-source';

/** By MP4 sample entry type. */
const CODEC_NAMES: Record<string, string> = {
  avc1: 'H.264',
  avc3: 'H.264',
  hvc1: 'H.265',
  hev1: 'H.265',
  av01: 'AV1',
  vp09: 'VP9',
  mp4v: 'MPEG-4 Part 2',
};

interface VideoMetadata {
  /** One for each video track. Undefined for a track of still pictures, such as chapter thumbnails. */
  codecNames: (string | undefined)[];
  durationSec: number;
}

async function getCodecName(track: InputVideoTrack): Promise<string | undefined> {
  return CODEC_NAMES[String(await track.getInternalCodecId())];
}

async function readVideoMetadata(path: string): Promise<VideoMetadata> {
  // Loaded on demand: only the import needs it, and it is large.
  const { FilePathSource, Input, MP4 } = await import('mediabunny');
  const input = new Input({ source: new FilePathSource(path), formats: [MP4] });
  try {
    const tracks = await input.getVideoTracks();
    return {
      codecNames: await Promise.all(tracks.map(getCodecName)),
      durationSec: await input.computeDuration(),
    };
  } catch (cause) {
    throw new InputFileError('The video is damaged and cannot be read', { cause });
  } finally {
    input.dispose();
  }
}

/** Returns the duration in whole seconds. Throws an `InputFileError` unless every phone can play the file. */
export async function validateVideo(path: string): Promise<{ durationSec: number }> {
  const { codecNames, durationSec } = await readVideoMetadata(path);
  const unsupportedCodec = codecNames.find((name) => name !== undefined && name !== 'H.264');
  if (unsupportedCodec)
    throw new InputFileError(
      `The video is ${unsupportedCodec}, which not every phone plays. Export it as H.264`,
    );
  if (durationSec === 0) throw new InputFileError('The video is empty or incomplete');
  if (durationSec > MAX_VIDEO_SECONDS)
    throw new InputFileError(`A video may last at most ${MAX_VIDEO_SECONDS / 3600} hours`);
  return { durationSec: Math.max(1, Math.round(durationSec)) };
}
