import { defineErrors } from '../../http/api-error';

export const certificateErrors = defineErrors({
  too_many_resume_certificates: {
    status: 409,
    en: 'A résumé can show at most {maximum} certificates. Take one off first.',
    ko: '이력서에는 수료증을 최대 {maximum}개까지 표시할 수 있어요. 먼저 하나를 빼 주세요.',
    ja: '履歴書に表示できる修了証は{maximum}件までです。先に1件外してください。',
    'zh-Hans': '简历最多可显示 {maximum} 份证书，请先移除一份。',
    'zh-Hant': '履歷最多可顯示 {maximum} 份證書，請先移除一份。',
  },
});
