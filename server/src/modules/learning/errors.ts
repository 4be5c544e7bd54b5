import { defineErrors } from '../../http/api-error';

export const learningErrors = defineErrors({
  future_study_date: {
    status: 400,
    en: 'Study time cannot be reported for a future date',
    ko: '미래 날짜의 학습 시간은 기록할 수 없어요',
    ja: '未来の日付の学習時間は記録できません',
    'zh-Hans': '无法记录未来日期的学习时间',
    'zh-Hant': '無法記錄未來日期的學習時間',
  },
});
