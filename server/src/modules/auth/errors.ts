import { defineErrors } from '../../http/api-error';

// Wrong credentials are 400, not 401: clients treat every 401 as an expired session.
export const authErrors = defineErrors({
  wrong_email_or_password: {
    status: 400,
    en: 'Wrong e-mail address or password',
    ko: '이메일 또는 비밀번호가 맞지 않아요',
    ja: 'メールアドレスまたはパスワードが違います',
    'zh-Hans': '邮箱或密码不正确',
    'zh-Hant': '電子郵件或密碼不正確',
  },
  wrong_staff_id_or_password: {
    status: 400,
    en: 'Wrong staff ID or password',
    ko: '직원 ID 또는 비밀번호가 맞지 않아요',
    ja: 'スタッフIDまたはパスワードが違います',
    'zh-Hans': '员工 ID 或密码不正确',
    'zh-Hant': '員工 ID 或密碼不正確',
  },
  unknown_organization: {
    status: 400,
    en: 'Unknown organization code',
    ko: '등록되지 않은 기관 코드예요',
    ja: '組織コードが見つかりません',
    'zh-Hans': '机构代码不存在',
    'zh-Hant': '機構代碼不存在',
  },
  email_in_use: {
    status: 409,
    en: 'This e-mail address already has an account',
    ko: '이미 가입된 이메일이에요',
    ja: 'このメールアドレスは登録済みです',
    'zh-Hans': '该邮箱已注册',
    'zh-Hant': '此電子郵件已註冊',
  },
  common_password: {
    status: 400,
    en: 'This password is too common. Choose another.',
    ko: '너무 흔한 비밀번호예요. 다른 비밀번호를 입력해 주세요.',
    ja: 'よく使われるパスワードです。別のものにしてください。',
    'zh-Hans': '该密码过于常见，请换一个。',
    'zh-Hant': '此密碼太常見，請換一個。',
  },
  wrong_code: {
    status: 400,
    en: 'This code is wrong or has expired',
    ko: '인증 코드가 맞지 않거나 만료되었어요',
    ja: 'コードが違うか、有効期限が切れています',
    'zh-Hans': '验证码错误或已过期',
    'zh-Hant': '驗證碼錯誤或已過期',
  },
  too_many_code_attempts: {
    status: 429,
    en: 'Only {maximum} wrong codes are allowed in an hour. Try again later.',
    ko: '인증 코드는 한 시간에 {maximum}번까지 틀릴 수 있어요. 나중에 다시 시도해 주세요.',
    ja: 'コードの誤入力は1時間に{maximum}回までです。しばらくしてからお試しください。',
    'zh-Hans': '每小时最多可输错 {maximum} 次验证码，请稍后再试。',
    'zh-Hant': '每小時最多可輸錯 {maximum} 次驗證碼，請稍後再試。',
  },
  mail_unavailable: {
    status: 503,
    en: 'The e-mail could not be sent. Try again in a few minutes.',
    ko: '메일을 보내지 못했어요. 잠시 후 다시 시도해 주세요.',
    ja: 'メールを送信できませんでした。数分後にお試しください。',
    'zh-Hans': '邮件发送失败，请几分钟后重试。',
    'zh-Hant': '郵件寄送失敗，請於幾分鐘後再試。',
  },
});
