import { type Locale, localeSchema } from '@sonbit/contract/locale';
import { type Cue, type SubtitleTrack, videoApi } from '@sonbit/contract/video';
import { selectSubtitleTrack } from '@sonbit/contract/video-rules';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { QueryResult } from '@/components/query-state';
import { useApi } from '@/lib/api/api-provider';
import { buildQueryOptions } from '@/lib/api/use-api-query';
import { useLocale } from '@/lib/i18n';

export interface Subtitles {
  tracks: SubtitleTrack[];
  /** The language over the video, or null when that is off. The transcript then keeps the last one. */
  shownLanguage: Locale | null;
  cuesQuery: QueryResult<Cue[]>;
  selectLanguage(language: Locale | null): void;
}

/** Starts in the link's language or else the app's, if one of `tracks` has it. */
export function useSubtitles(tracks: SubtitleTrack[]): Subtitles {
  const appLanguage = useLocale();
  const linkedLanguage = localeSchema.safeParse(useLocalSearchParams().language).data;
  const [preferredLanguage, setPreferredLanguage] = useState(linkedLanguage ?? appLanguage);
  const [isOff, setIsOff] = useState(false);
  const track = selectSubtitleTrack(tracks, preferredLanguage);
  const cuesQuery = useQuery({
    ...buildQueryOptions(useApi(), videoApi.getSubtitles, { params: { id: track?.id ?? '' } }),
    enabled: track !== undefined,
    staleTime: 'static',
    select: ({ cues }) => cues,
  });
  return {
    tracks,
    shownLanguage: track && !isOff ? track.language : null,
    cuesQuery,
    selectLanguage(language) {
      setIsOff(language === null);
      if (language) setPreferredLanguage(language);
    },
  };
}
