import { defineErrors } from '../../http/api-error';

export const adminErrors = defineErrors({
  invalid_transition: {
    status: 409,
    en: 'The status cannot change from {currentStatus} to {nextStatus}: {id}',
    ko: '{currentStatus} 상태는 {nextStatus} 상태로 바꿀 수 없어요: {id}',
    ja: 'ステータスを {currentStatus} から {nextStatus} には変更できません: {id}',
    'zh-Hans': '状态不能从 {currentStatus} 改为 {nextStatus}：{id}',
    'zh-Hant': '狀態無法從 {currentStatus} 改為 {nextStatus}：{id}',
  },
  invalid_status: {
    status: 400,
    en: 'Invalid status. Use one of: {statuses}',
    ko: '올바르지 않은 상태예요. 다음 중 하나를 사용해 주세요: {statuses}',
    ja: 'ステータスが正しくありません。次のいずれかを指定してください: {statuses}',
    'zh-Hans': '状态无效，请使用以下之一：{statuses}',
    'zh-Hant': '狀態無效，請使用下列其中一項：{statuses}',
  },
  program_filter_unsupported: {
    status: 400,
    en: 'The kind "{kind}" cannot be filtered by program',
    ko: '"{kind}" 종류는 프로그램으로 필터링할 수 없어요',
    ja: '種類「{kind}」はプログラムで絞り込めません',
    'zh-Hans': '类型“{kind}”无法按项目筛选',
    'zh-Hant': '類型「{kind}」無法依研習篩選',
  },
  unknown_account: {
    status: 404,
    en: 'Unknown account "{authSubject}". Give an e-mail address, or organization/staffId.',
    ko: '"{authSubject}" 계정을 찾을 수 없어요. 이메일 주소나 organization/staffId를 입력해 주세요.',
    ja: 'アカウント「{authSubject}」が見つかりません。メールアドレスまたは organization/staffId を指定してください。',
    'zh-Hans': '未找到账号“{authSubject}”，请提供邮箱地址或 organization/staffId。',
    'zh-Hant': '找不到帳號「{authSubject}」，請提供電子郵件地址或 organization/staffId。',
  },
});
