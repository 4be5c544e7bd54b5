import { UPLOAD_MESSAGES } from '@sonbit/contract/files';
import { defineErrors } from '../../http/api-error';

export const fileErrors = defineErrors({
  file_too_large: { status: 413, ...UPLOAD_MESSAGES.tooLarge },
  unsupported_format: { status: 415, ...UPLOAD_MESSAGES.unsupportedFormat },
  image_required: {
    status: 415,
    en: 'Choose a JPG or PNG picture',
    ko: 'JPG 또는 PNG 사진을 선택해 주세요',
    ja: 'JPGまたはPNGの画像を選んでください',
    'zh-Hans': '请选择 JPG 或 PNG 图片',
    'zh-Hant': '請選擇 JPG 或 PNG 圖片',
  },
  damaged_image: {
    status: 415,
    en: 'This picture is damaged and cannot be read',
    ko: '사진이 손상되어 읽을 수 없어요',
    ja: '画像が破損しているため読み込めません',
    'zh-Hans': '图片已损坏，无法读取',
    'zh-Hant': '圖片已損毀，無法讀取',
  },
  too_many_pixels: {
    status: 413,
    en: 'A picture may be at most {millions} megapixels',
    ko: '사진은 최대 {tenThousands}만 화소까지 올릴 수 있어요',
    ja: '画像は{tenThousands}万画素までです',
    'zh-Hans': '图片不能超过 {tenThousands} 万像素',
    'zh-Hant': '圖片不可超過 {tenThousands} 萬畫素',
  },
  file_missing: {
    status: 400,
    en: 'Send one file in the multipart field "file"',
    ko: '올릴 파일을 선택해 주세요',
    ja: 'ファイルを選んでください',
    'zh-Hans': '请选择要上传的文件',
    'zh-Hant': '請選擇要上傳的檔案',
  },
  upload_not_found: {
    status: 400,
    en: 'This file is not one of your unused uploads. Upload it again.',
    ko: '올린 파일을 찾을 수 없어요. 다시 올려 주세요.',
    ja: 'アップロードしたファイルが見つかりません。もう一度アップロードしてください。',
    'zh-Hans': '找不到已上传的文件，请重新上传。',
    'zh-Hant': '找不到已上傳的檔案，請重新上傳。',
  },
  range_not_satisfiable: {
    status: 416,
    en: 'The requested range is outside the file’s {sizeBytes} bytes',
    ko: '요청한 범위가 파일 크기({sizeBytes}바이트)를 벗어났어요',
    ja: '指定された範囲がファイルサイズ（{sizeBytes}バイト）を超えています',
    'zh-Hans': '请求的范围超出文件大小（{sizeBytes} 字节）',
    'zh-Hant': '請求的範圍超出檔案大小（{sizeBytes} 位元組）',
  },
  too_many_uploads: {
    status: 429,
    en: 'At most {maximum} unused uploads are allowed in a day',
    ko: '사용하지 않은 파일은 하루에 {maximum}개까지 올릴 수 있어요',
    ja: '未使用のアップロードは1日{maximum}件までです',
    'zh-Hans': '上传后未使用的文件每天不能超过 {maximum} 个',
    'zh-Hant': '上傳後未使用的檔案每天不可超過 {maximum} 個',
  },
});
