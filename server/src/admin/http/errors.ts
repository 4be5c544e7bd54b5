import { defineErrors } from '../../http/api-error';

export const importErrors = defineErrors({
  invalid_import: {
    status: 400,
    en: 'Nothing was written. Errors: {errorCount}. The first: {firstError}',
    ko: '오류 {errorCount}건이 있어 아무것도 저장하지 않았어요. 첫 번째 오류: {firstError}',
    ja: 'エラーが{errorCount}件あるため、何も保存していません。最初のエラー: {firstError}',
    'zh-Hans': '有 {errorCount} 处错误，未写入任何内容。第一处：{firstError}',
    'zh-Hant': '有 {errorCount} 個錯誤，未寫入任何內容。第一個：{firstError}',
  },
  invalid_import_form: {
    status: 400,
    en: 'Send a multipart form with one YAML file as "import", the files that it names as "files", and nothing else',
    ko: 'multipart 양식에 YAML 파일 하나를 "import"로, 그 안에서 쓰는 파일을 "files"로만 보내 주세요',
    ja: 'multipartフォームで、YAMLファイル1つを「import」、そこで使うファイルを「files」として、それだけを送信してください',
    'zh-Hans':
      '请用 multipart 表单发送：一个 YAML 文件放在“import”，它引用的文件放在“files”，不要包含其他字段',
    'zh-Hant':
      '請以 multipart 表單傳送：一個 YAML 檔案放在「import」，它引用的檔案放在「files」，不要包含其他欄位',
  },
  duplicate_file_name: {
    status: 400,
    en: 'Two files are named "{name}". Send each with its path as its file name.',
    ko: '이름이 "{name}"인 파일이 두 개예요. 파일 이름에 경로를 넣어 보내 주세요.',
    ja: '「{name}」という名前のファイルが2つあります。ファイル名にパスを含めて送信してください。',
    'zh-Hans': '有两个文件都名为“{name}”，请在文件名中带上路径。',
    'zh-Hant': '有兩個檔案都名為「{name}」，請在檔名中加上路徑。',
  },
  import_too_large: {
    status: 413,
    en: 'An import may name at most {fileCount} files, and be at most {megabytes} MB in all',
    ko: '한 번에 파일 {fileCount}개, 모두 합쳐 {megabytes}MB까지 가져올 수 있어요',
    ja: '一度にインポートできるのは{fileCount}ファイル、合計{megabytes}MBまでです',
    'zh-Hans': '一次最多导入 {fileCount} 个文件，合计不超过 {megabytes} MB',
    'zh-Hant': '一次最多匯入 {fileCount} 個檔案，合計不可超過 {megabytes} MB',
  },
});
