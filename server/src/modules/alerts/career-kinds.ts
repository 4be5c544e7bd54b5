import type { AlertDefinition } from './alert-definition';

const CAREER = { category: 'application', feature: 'career' } as const;

export const CAREER_ALERT_KINDS = {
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
} satisfies Record<string, AlertDefinition>;
