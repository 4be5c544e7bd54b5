import { defineErrors } from '../../http/api-error';

export const noteErrors = defineErrors({
  too_many_notes: {
    status: 409,
    en: 'An account can hold at most {maximum} notes',
    ko: '노트는 최대 {maximum}개까지 저장할 수 있어요',
    ja: 'ノートは{maximum}件まで保存できます',
    'zh-Hans': '最多可保存 {maximum} 条笔记',
    'zh-Hant': '最多可儲存 {maximum} 則筆記',
  },
});
