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
  daily_study_limit: {
    status: 400,
    en: 'Study time cannot exceed 24 hours a day',
    ko: '학습 시간은 하루 24시간까지만 기록할 수 있어요',
    ja: '学習時間は1日24時間までしか記録できません',
    'zh-Hans': '每天的学习时间不能超过 24 小时',
    'zh-Hant': '每天的學習時間不能超過 24 小時',
  },
});
