import type { LocalizedText } from './locale';

export const LEAVE_PERIOD_MESSAGES = {
  endBeforeStart: {
    en: 'The end must be on or after the start',
    ko: '종료일은 시작일보다 빠를 수 없어요',
    ja: '終了日は開始日以降にしてください',
    'zh-Hans': '结束日期不能早于开始日期',
    'zh-Hant': '結束日期不可早於開始日期',
  },
  halfDayRange: {
    en: 'A half day must start and end on the same day',
    ko: '반차는 시작일과 종료일이 같아야 해요',
    ja: '半休は開始日と終了日を同じ日にしてください',
    'zh-Hans': '半天假的开始和结束须为同一天',
    'zh-Hant': '半天假的開始與結束須為同一天',
  },
  partWithoutHalfDay: {
    en: 'Only a half day can be a morning or an afternoon',
    ko: '오전과 오후는 반차일 때만 선택할 수 있어요',
    ja: '午前・午後を選べるのは半休のみです',
    'zh-Hans': '只有半天假可以选择上午或下午',
    'zh-Hant': '只有半天假可以選擇上午或下午',
  },
  workingDateOutsidePeriod: {
    en: 'Every working day must be between the start and the end',
    ko: '근무일은 시작일과 종료일 사이에서 선택해 주세요',
    ja: '勤務日は開始日から終了日の間で選んでください',
    'zh-Hans': '工作日须在开始日期与结束日期之间',
    'zh-Hant': '工作日須介於開始日期與結束日期之間',
  },
  tooLong: {
    en: 'A request may cover at most {maximum} days',
    ko: '한 번에 최대 {maximum}일까지 신청할 수 있어요',
    ja: '1回の申請は{maximum}日までです',
    'zh-Hans': '每次最多可申请 {maximum} 天',
    'zh-Hant': '每次最多可申請 {maximum} 天',
  },
} satisfies Record<string, LocalizedText>;
