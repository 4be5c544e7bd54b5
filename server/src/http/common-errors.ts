import { defineErrors } from './api-error';

const NOT_AVAILABLE = {
  status: 403,
  en: 'Not available for your account',
  ko: '이 계정에서는 이용할 수 없어요',
  ja: 'このアカウントではご利用いただけません',
  'zh-Hans': '您的账号无法使用此内容',
  'zh-Hant': '您的帳號無法使用此內容',
};

export const commonErrors = defineErrors({
  account_type: NOT_AVAILABLE,
  feature_flag: NOT_AVAILABLE,
  verification_required: NOT_AVAILABLE,
  not_administrator: {
    status: 403,
    en: 'This operator has not been allowed to administer',
    ko: '관리 권한이 없는 운영자 계정이에요',
    ja: 'この運営者アカウントには管理権限がありません',
    'zh-Hans': '此运营账号没有管理权限',
    'zh-Hant': '此營運帳號沒有管理權限',
  },
  unauthenticated: {
    status: 401,
    en: 'Sign in to continue',
    ko: '로그인이 필요해요',
    ja: 'ログインしてください',
    'zh-Hans': '请先登录',
    'zh-Hant': '請先登入',
  },
  password_change_required: {
    status: 403,
    en: 'Change your temporary password first',
    ko: '임시 비밀번호를 먼저 변경해 주세요',
    ja: '先に仮パスワードを変更してください',
    'zh-Hans': '请先修改临时密码',
    'zh-Hant': '請先變更臨時密碼',
  },
  not_found: {
    status: 404,
    en: 'This item was not found',
    ko: '항목을 찾을 수 없어요',
    ja: '項目が見つかりません',
    'zh-Hans': '未找到该内容',
    'zh-Hant': '找不到此內容',
  },
  malformed_request: {
    status: 400,
    en: 'The request could not be read',
    ko: '요청을 읽을 수 없어요',
    ja: 'リクエストを読み取れません',
    'zh-Hans': '无法读取请求',
    'zh-Hant': '無法讀取請求',
  },
  invalid_cursor: {
    status: 400,
    en: 'The cursor is not valid. Load the list again.',
    ko: '목록 위치가 올바르지 않아요. 목록을 다시 불러와 주세요.',
    ja: '一覧の位置が正しくありません。再読み込みしてください。',
    'zh-Hans': '列表位置无效，请重新加载。',
    'zh-Hant': '清單位置無效，請重新載入。',
  },
  invalid_time_zone: {
    status: 400,
    en: 'The Time-Zone header is not an IANA time zone',
    ko: '기기의 시간대를 인식할 수 없어요',
    ja: '端末のタイムゾーンを認識できません',
    'zh-Hans': '无法识别设备的时区',
    'zh-Hant': '無法辨識裝置的時區',
  },
  id_in_use: {
    status: 409,
    en: 'This id is already in use',
    ko: '이미 사용 중인 ID예요',
    ja: 'このIDはすでに使われています',
    'zh-Hans': '该 ID 已被使用',
    'zh-Hant': '此 ID 已被使用',
  },
  body_too_large: {
    status: 413,
    en: 'A request may be at most {maximumKb} KB',
    ko: '요청은 최대 {maximumKb}KB까지 보낼 수 있어요',
    ja: 'リクエストは{maximumKb}KBまでです',
    'zh-Hans': '请求不能超过 {maximumKb} KB',
    'zh-Hant': '請求不可超過 {maximumKb} KB',
  },
  service_unavailable: {
    status: 503,
    en: 'The service is briefly unavailable. Try again.',
    ko: '서비스를 잠시 이용할 수 없어요. 다시 시도해 주세요.',
    ja: 'サービスを一時的にご利用いただけません。もう一度お試しください。',
    'zh-Hans': '服务暂时不可用，请重试。',
    'zh-Hant': '服務暫時無法使用，請再試一次。',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on the server. Try again.',
    ko: '서버에 문제가 생겼어요. 다시 시도해 주세요.',
    ja: 'サーバーでエラーが発生しました。もう一度お試しください。',
    'zh-Hans': '服务器出错了，请重试。',
    'zh-Hant': '伺服器發生錯誤，請再試一次。',
  },
});

/** Another account's row is reported like a missing one, so that ids reveal nothing. */
export function requireFound<Row>(row: Row | undefined): Row {
  if (row === undefined) throw commonErrors.create('not_found');
  return row;
}
