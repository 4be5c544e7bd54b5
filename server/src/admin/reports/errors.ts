import { defineErrors } from '../../http/api-error';

export const reportErrors = defineErrors({
  report_filter_unsupported: {
    status: 400,
    en: 'The report "{kind}" can be filtered only by: {filterNames}',
    ko: '"{kind}" 보고서에는 다음 필터만 쓸 수 있어요: {filterNames}',
    ja: 'レポート「{kind}」で使える絞り込みは次のとおりです: {filterNames}',
    'zh-Hans': '报表“{kind}”仅支持以下筛选条件：{filterNames}',
    'zh-Hant': '報表「{kind}」僅支援下列篩選條件：{filterNames}',
  },
  report_too_large: {
    status: 400,
    en: 'An XLSX report may have at most {maximum} rows. Filter it, or use CSV.',
    ko: 'XLSX 보고서는 최대 {maximum}행까지 만들 수 있어요. 필터를 걸거나 CSV를 사용해 주세요.',
    ja: 'XLSXのレポートは{maximum}行までです。絞り込むか、CSVをご利用ください。',
    'zh-Hans': 'XLSX 报表最多 {maximum} 行，请筛选或改用 CSV。',
    'zh-Hant': 'XLSX 報表最多 {maximum} 列，請篩選或改用 CSV。',
  },
  unknown_organization: {
    status: 404,
    en: 'Unknown organization "{code}"',
    ko: '"{code}" 기관을 찾을 수 없어요',
    ja: '組織「{code}」が見つかりません',
    'zh-Hans': '未找到机构“{code}”',
    'zh-Hant': '找不到機構「{code}」',
  },
  unknown_course: {
    status: 404,
    en: 'Unknown course "{courseKey}"',
    ko: '"{courseKey}" 과정을 찾을 수 없어요',
    ja: 'コース「{courseKey}」が見つかりません',
    'zh-Hans': '未找到课程“{courseKey}”',
    'zh-Hant': '找不到課程「{courseKey}」',
  },
});
