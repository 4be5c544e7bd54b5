import { defineErrors } from '../../http/api-error';

export const leaveErrors = defineErrors({
  insufficient_leave_balance: {
    status: 409,
    en: 'Not enough annual leave: your {year} balance has {remainingDays} left, and you asked for {days}.',
    ko: '연차가 부족해요. {year}년 잔여 연차는 {remainingDays}일인데 {days}일을 신청했어요.',
    ja: '有給休暇が足りません。{year}年の残りは{remainingDays}日ですが、{days}日を申請しています。',
    'zh-Hans': '年假不足：{year} 年剩余 {remainingDays} 天，您申请了 {days} 天。',
    'zh-Hant': '特休不足：{year} 年剩餘 {remainingDays} 天，您申請了 {days} 天。',
  },
  no_working_day: {
    status: 422,
    en: 'There is no working day in these dates',
    ko: '선택한 기간에 근무일이 없어요',
    ja: '選択した期間に勤務日がありません',
    'zh-Hans': '所选日期内没有工作日',
    'zh-Hant': '所選日期內沒有工作日',
  },
  not_rostered: {
    status: 422,
    en: 'Only staff on a roster can mark their own working days',
    ko: '교대 근무자만 근무일을 직접 선택할 수 있어요',
    ja: '勤務日を自分で選べるのはシフト勤務の方のみです',
    'zh-Hans': '只有排班员工可以自行选择工作日',
    'zh-Hant': '只有排班員工可以自行選擇工作日',
  },
  holidays_not_loaded: {
    status: 422,
    en: 'Annual leave for {year} cannot be requested until its public holidays are loaded. Ask your administrator.',
    ko: '{year}년 공휴일이 아직 등록되지 않아 연차를 신청할 수 없어요. 관리자에게 문의해 주세요.',
    ja: '{year}年の祝日が未登録のため、有給休暇を申請できません。管理者にお問い合わせください。',
    'zh-Hans': '{year} 年的法定节假日尚未录入，暂时无法申请年假。请联系管理员。',
    'zh-Hant': '{year} 年的國定假日尚未登錄，暫時無法申請特休。請聯絡管理員。',
  },
  leave_overlap: {
    status: 409,
    en: 'These dates overlap leave that is pending or approved',
    ko: '승인 대기 중이거나 승인된 휴가와 기간이 겹쳐요',
    ja: '承認待ちまたは承認済みの休暇と期間が重なっています',
    'zh-Hans': '所选日期与待审批或已批准的请假重叠',
    'zh-Hant': '所選日期與待審核或已核准的請假重疊',
  },
  leave_not_pending: {
    status: 409,
    en: 'This request is no longer pending',
    ko: '이미 처리된 신청이에요',
    ja: 'この申請はすでに処理されています',
    'zh-Hans': '该申请已处理',
    'zh-Hant': '此申請已處理',
  },
});
