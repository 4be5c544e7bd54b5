import type { Feature } from '@sonbit/contract/access';
import type { AlertCategory } from '@sonbit/contract/alerts';
import type { LocalizedText } from '@sonbit/contract/locale';

interface AlertDefinition extends LocalizedText {
  category: AlertCategory;
  /** The alert is hidden while the account cannot use this feature. */
  feature: Feature;
}

const TRAINING = { category: 'training', feature: 'training' } as const;
const CAREER = { category: 'application', feature: 'career' } as const;

/** The title of each kind of alert. The body is the name of its subject. */
export const ALERT_KINDS = {
  course_assigned: {
    category: 'learning',
    feature: 'learning',
    en: 'New course assigned',
    ko: '새 과정이 배정되었어요',
    ja: '新しいコースが割り当てられました',
    'zh-Hans': '有新指派的课程',
    'zh-Hant': '有新指派的課程',
  },
  material_assigned: {
    category: 'learning',
    feature: 'learning',
    en: 'New material assigned',
    ko: '새 학습 자료가 배정되었어요',
    ja: '新しい教材が割り当てられました',
    'zh-Hans': '有新指派的学习资料',
    'zh-Hant': '有新指派的教材',
  },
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
  application_viewed: {
    ...CAREER,
    en: 'Your application was viewed',
    ko: '지원서가 열람되었어요',
    ja: '応募書類が閲覧されました',
    'zh-Hans': '您的申请已被查看',
    'zh-Hant': '雇主已查看您的履歷',
  },
  application_interview: {
    ...CAREER,
    en: 'You are invited to an interview',
    ko: '면접 제안이 도착했어요',
    ja: '面接の案内が届きました',
    'zh-Hans': '您收到了面试邀请',
    'zh-Hant': '您收到了面試邀請',
  },
  application_offered: {
    ...CAREER,
    en: 'You have a job offer',
    ko: '입사 제안이 도착했어요',
    ja: '内定の連絡が届きました',
    'zh-Hans': '您收到了录用通知',
    'zh-Hant': '您收到了錄取通知',
  },
  application_declined: {
    ...CAREER,
    en: 'Your application was not selected',
    ko: '아쉽게도 이번에는 선발되지 않았어요',
    ja: '今回は採用が見送られました',
    'zh-Hans': '很遗憾，本次未被录用',
    'zh-Hant': '很遺憾，這次未獲錄取',
  },
  qualification_verified: {
    ...CAREER,
    en: 'Qualification verified',
    ko: '자격증이 인증되었어요',
    ja: '資格が確認されました',
    'zh-Hans': '资格证书已认证',
    'zh-Hant': '證照已認證',
  },
  qualification_rejected: {
    ...CAREER,
    en: 'Qualification not verified',
    ko: '자격증 인증이 반려되었어요',
    ja: '資格を確認できませんでした',
    'zh-Hans': '资格证书认证未通过',
    'zh-Hant': '證照認證未通過',
  },
  leave_approved: {
    category: 'work',
    feature: 'leave',
    en: 'Leave approved',
    ko: '휴가가 승인되었어요',
    ja: '休暇が承認されました',
    'zh-Hans': '请假已批准',
    'zh-Hant': '請假已核准',
  },
  leave_rejected: {
    category: 'work',
    feature: 'leave',
    en: 'Leave rejected',
    ko: '휴가가 반려되었어요',
    ja: '休暇は承認されませんでした',
    'zh-Hans': '请假未批准',
    'zh-Hant': '請假未核准',
  },
  conduct_recorded: {
    category: 'work',
    feature: 'records',
    en: 'New record',
    ko: '새 기록이 등록되었어요',
    ja: '新しい記録があります',
    'zh-Hans': '有新的记录',
    'zh-Hant': '有新的紀錄',
  },
  mission_assigned: {
    category: 'work',
    feature: 'missions',
    en: 'New mission',
    ko: '새 미션이 있어요',
    ja: '新しいミッションがあります',
    'zh-Hans': '有新的任务',
    'zh-Hant': '有新的任務',
  },
  feedback_received: {
    category: 'work',
    feature: 'feedback',
    en: 'New customer feedback',
    ko: '새 고객 피드백이 있어요',
    ja: '新しいお客様の声があります',
    'zh-Hans': '有新的顾客反馈',
    'zh-Hant': '有新的顧客回饋',
  },
  report_published: {
    category: 'work',
    feature: 'reports',
    en: 'New report',
    ko: '새 리포트가 발행되었어요',
    ja: '新しいレポートがあります',
    'zh-Hans': '有新的报告',
    'zh-Hant': '有新的報告',
  },
} satisfies Record<string, AlertDefinition>;

export type AlertKind = keyof typeof ALERT_KINDS;
