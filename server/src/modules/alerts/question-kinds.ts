import type { AlertDefinition } from './alert-definition';

export const QUESTION_ALERT_KINDS = {
  exam_corrected: {
    category: 'learning',
    feature: 'learning',
    en: 'An exam answer was corrected',
    ko: '시험 정답이 정정되었어요',
    ja: '試験の正解が訂正されました',
    'zh-Hans': '考试答案已更正',
    'zh-Hant': '測驗答案已更正',
  },
  practice_corrected: {
    category: 'learning',
    feature: 'learning',
    en: 'A practice answer was corrected',
    ko: '연습 문제 정답이 정정되었어요',
    ja: '練習問題の正解が訂正されました',
    'zh-Hans': '练习题答案已更正',
    'zh-Hant': '練習題答案已更正',
  },
} satisfies Record<string, AlertDefinition>;
