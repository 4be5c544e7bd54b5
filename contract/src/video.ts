import * as z from 'zod';
import { idParamsSchema, idSchema } from './common';
import { defineEndpoint } from './endpoint';
import { localeSchema } from './locale';

export const MAX_VIDEO_SECONDS = 86_400;
const MAX_REPORTED_RANGES = 2000;

const secondSchema = z.int().min(0).max(MAX_VIDEO_SECONDS);

/** The seconds from `start` up to, but not including, `end`. */
export const playedRangeSchema = z.object({ start: secondSchema, end: secondSchema });
export type PlayedRange = z.infer<typeof playedRangeSchema>;

export const reportedRangesSchema = z
  .array(playedRangeSchema.refine(({ start, end }) => start <= end, { path: ['end'] }))
  .max(MAX_REPORTED_RANGES);

/** A track's cues never change, so clients may cache them by id. Changed subtitles get a new id. */
export const subtitleTrackSchema = z.object({ id: idSchema, language: localeSchema });
export type SubtitleTrack = z.infer<typeof subtitleTrackSchema>;

const cueSchema = z.object({ startMs: z.int(), endMs: z.int(), text: z.string() });
export type Cue = z.infer<typeof cueSchema>;

export const videoApi = {
  getSubtitles: defineEndpoint({
    method: 'GET',
    path: '/subtitles/:id',
    summary: 'Read the cues of a subtitle track as plain text, ordered by start',
    access: 'learning',
    params: idParamsSchema,
    response: z.object({ cues: z.array(cueSchema) }),
  }),
};
