import { defineErrors } from '../../http/api-error';

export const jobErrors = defineErrors({
  already_applied: {
    status: 409,
    en: 'You have already applied for this job',
    ko: '이미 지원한 공고예요',
    ja: 'この求人には応募済みです',
    'zh-Hans': '您已申请过该职位',
    'zh-Hant': '您已應徵過此職缺',
  },
  job_closed: {
    status: 409,
    en: 'This job is closed',
    ko: '마감된 공고예요',
    ja: 'この求人は募集を終了しました',
    'zh-Hans': '该职位已截止',
    'zh-Hant': '此職缺已截止',
  },
  resume_required: {
    status: 409,
    en: 'Save your résumé before applying',
    ko: '지원하기 전에 이력서를 저장해 주세요',
    ja: '応募する前に履歴書を保存してください',
    'zh-Hans': '请先保存简历再申请',
    'zh-Hant': '請先儲存履歷再應徵',
  },
  not_withdrawable: {
    status: 409,
    en: 'This application can no longer be withdrawn',
    ko: '이 지원은 더 이상 취소할 수 없어요',
    ja: 'この応募はもう取り下げられません',
    'zh-Hans': '该申请已无法撤回',
    'zh-Hant': '此應徵已無法撤回',
  },
});
