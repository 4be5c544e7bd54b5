import { defineErrors } from '../../http/api-error';

export const practiceErrors = defineErrors({
  invalid_answer: {
    status: 400,
    en: 'Choose at most {selectCount} of the question’s options',
    ko: '보기 중에서 {selectCount}개까지 고를 수 있어요',
    ja: '選択肢から{selectCount}つまで選んでください',
    'zh-Hans': '请从题目的选项中最多选择 {selectCount} 项',
    'zh-Hant': '請從題目的選項中最多選擇 {selectCount} 項',
  },
});
