import type { AlertDefinition } from './alert-definition';

const TRAINING = { category: 'training', feature: 'training' } as const;

export const TRAINING_ALERT_KINDS = {
  notice_published: {
    ...TRAINING,
    en: 'New notice',
    ko: '새 공지가 있어요',
    ja: '新しいお知らせがあります',
    'zh-Hans': '有新的公告',
    'zh-Hant': '有新的公告',
  },
  booking_confirmed: {
    ...TRAINING,
    en: 'Booking confirmed',
    ko: '예약이 확정되었어요',
    ja: '予約が確定しました',
    'zh-Hans': '预约已确认',
    'zh-Hant': '預約已確認',
  },
  booking_rejected: {
    ...TRAINING,
    en: 'Booking not accepted',
    ko: '예약이 반려되었어요',
    ja: '予約は承認されませんでした',
    'zh-Hans': '预约未通过',
    'zh-Hant': '預約未通過',
  },
  booking_attended: {
    ...TRAINING,
    en: 'Attendance recorded',
    ko: '참석이 확인되었어요',
    ja: '参加が記録されました',
    'zh-Hans': '出席已记录',
    'zh-Hant': '出席已記錄',
  },
} satisfies Record<string, AlertDefinition>;
