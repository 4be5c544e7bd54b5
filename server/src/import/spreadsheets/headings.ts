// The usual column headings. They are model-written, and compared without case, spaces or punctuation.
import type { LocalizedText } from '@sonbit/contract/locale';

export type SheetKind = 'section' | 'deck' | 'bank';

/** Headings with commas between them, by language. */
export type Headings = LocalizedText;

const PICTURE_HEADINGS: Headings = {
  en: 'Image, Photo',
  ko: '그림, 사진, 이미지',
  ja: '画像, 写真, 図',
  'zh-Hans': '图片, 配图',
  'zh-Hant': '圖片, 附圖',
};

/** Followed by an option's number or letter. */
export const OPTION_HEADINGS: Headings = {
  en: 'Option, Choice, Answer',
  ko: '보기, 선택지, 선지',
  ja: '選択肢',
  'zh-Hans': '选项',
  'zh-Hant': '選項',
};

/** A column that only counts the rows. It is not a key, because inserting a row renumbers the rest. */
export const ROW_NUMBER_HEADINGS: Headings = {
  en: 'No., Number, Question number',
  ko: '번호, 순번, 연번, 문제 번호, 문항 번호',
  ja: '番号, 項番, 問題番号',
  'zh-Hans': '序号, 编号, 题号',
  'zh-Hant': '序號, 編號, 題號',
};

/** By field name. A heading under two fields of one kind can mean either. */
export const FIELD_HEADINGS: Record<SheetKind, Record<string, Headings>> = {
  section: {
    organization: {
      en: 'Organisation, Organization code, Clinic, Workplace',
      ko: '기관, 기관 코드, 병원, 사업장',
      ja: '組織, 組織コード, クリニック, 事業所',
      'zh-Hans': '机构, 机构代码, 诊所, 单位',
      'zh-Hant': '機構, 機構代碼, 診所, 單位',
    },
    staffId: {
      en: 'ID, Employee ID, Employee number, Employee no., Login ID',
      ko: '사번, 사원 번호, 직원 번호, 직원 ID, 아이디, 직원 아이디',
      ja: '社員番号, 職員番号, 従業員番号, 社員ID, 職員ID, スタッフID',
      'zh-Hans': '工号, 员工编号, 员工号, 员工ID, 账号',
      'zh-Hant': '工號, 員工編號, 員編, 員工ID, 帳號',
    },
    displayName: {
      en: 'Name, Full name, Employee name, Staff name',
      ko: '성명, 이름, 직원명, 사원명',
      ja: '氏名, 名前, 社員名, 職員名',
      'zh-Hans': '姓名, 名字, 员工姓名',
      'zh-Hant': '姓名, 名字, 員工姓名',
    },
    role: {
      en: 'Position, Job title, Title',
      ko: '직급, 직위, 직책, 직종, 직무',
      ja: '役職, 職種, 職位',
      'zh-Hans': '职位, 职务, 职称, 岗位',
      'zh-Hant': '職位, 職務, 職稱',
    },
    group: {
      en: 'Department, Team, Branch, Clinic, Workplace',
      ko: '소속, 부서, 부서명, 소속 부서, 팀, 지점, 그룹, 병원, 사업장',
      ja: '所属, 部署, 部門, チーム, 店舗, グループ, クリニック, 事業所',
      'zh-Hans': '部门, 所属部门, 科室, 团队, 门店, 分组, 诊所, 单位',
      'zh-Hant': '部門, 所屬部門, 科室, 團隊, 分店, 組別, 診所, 單位',
    },
    staffNumber: {
      en: 'Card number, Badge number',
      ko: '사원증 번호, 직원증 번호',
      ja: '社員証番号, 職員証番号',
      'zh-Hans': '工牌号, 工作证号',
      'zh-Hant': '識別證號碼, 員工證號',
    },
    validUntil: {
      en: 'Expires, Expiry, Expiry date, Expiration date, Valid to',
      ko: '유효 기간, 유효 기한, 만료일',
      ja: '有効期限, 有効期間',
      'zh-Hans': '有效期, 有效期至, 到期日',
      'zh-Hant': '有效期限, 有效期至, 到期日',
    },
    photo: {
      en: 'Picture',
      ko: '사진, 증명사진',
      ja: '写真, 顔写真',
      'zh-Hans': '照片, 证件照',
      'zh-Hant': '照片, 相片, 證件照',
    },
    workWeek: {
      en: 'Work days, Working days',
      ko: '근무 요일, 근무일',
      ja: '勤務曜日, 勤務日',
      'zh-Hans': '工作日, 上班日',
      'zh-Hant': '工作日, 上班日',
    },
    rostered: {
      en: 'Shift work, Shift worker',
      ko: '교대 근무, 교대 여부, 스케줄 근무',
      ja: 'シフト制, シフト勤務',
      'zh-Hans': '排班, 排班制, 轮班',
      'zh-Hant': '排班, 排班制, 輪班',
    },
    year: {
      en: 'Leave year',
      ko: '연도, 년도',
      ja: '年度, 年',
      'zh-Hans': '年度, 年份',
      'zh-Hant': '年度, 年份',
    },
    grantedDays: {
      en: 'Days granted, Entitlement',
      ko: '부여 일수, 발생 연차, 총 연차',
      ja: '付与日数',
      'zh-Hans': '年假天数, 应休天数',
      'zh-Hant': '特休天數, 應休天數',
    },
    usedDays: {
      en: 'Days used, Days taken',
      ko: '사용 일수, 사용 연차',
      ja: '取得日数, 使用日数',
      'zh-Hans': '已休天数, 已用天数',
      'zh-Hant': '已休天數, 已用天數',
    },
    dueDate: {
      en: 'Due, Deadline',
      ko: '기한, 마감일',
      ja: '期限, 締切',
      'zh-Hans': '截止日期',
      'zh-Hant': '截止日期',
    },
  },
  deck: {
    title: {
      en: 'Front, Term, Word, Question',
      ko: '제목, 앞면, 용어, 단어, 질문, 문제',
      ja: 'タイトル, 表, 表面, 用語, 単語, 質問, 問題',
      'zh-Hans': '标题, 正面, 术语, 词语, 单词, 问题',
      'zh-Hant': '標題, 正面, 術語, 詞語, 單字, 問題',
    },
    text: {
      en: 'Back, Definition, Meaning, Answer, Content, Description',
      ko: '내용, 본문, 뒷면, 뜻, 의미, 정의, 설명, 답, 정답',
      ja: '内容, 本文, 裏, 裏面, 意味, 定義, 説明, 答え, 解答',
      'zh-Hans': '内容, 正文, 背面, 定义, 释义, 解释, 说明, 答案',
      'zh-Hant': '內容, 內文, 背面, 定義, 釋義, 解釋, 說明, 答案',
    },
    picture: PICTURE_HEADINGS,
  },
  bank: {
    text: {
      en: 'Question, Question text',
      ko: '문제, 문항, 질문, 문제 내용',
      ja: '問題, 問題文, 設問, 質問',
      'zh-Hans': '题目, 题干, 问题, 试题',
      'zh-Hant': '題目, 題幹, 問題, 試題',
    },
    answer: {
      en: 'Correct answer, Correct, Correct option, Answers, Answer key',
      ko: '정답, 답, 정답 번호',
      ja: '正解, 正答, 解答, 答え',
      'zh-Hans': '答案, 正确答案',
      'zh-Hant': '答案, 正確答案',
    },
    explanation: {
      en: 'Rationale, Feedback',
      ko: '해설, 풀이, 설명',
      ja: '解説, 説明',
      'zh-Hans': '解析, 答案解析, 解释, 说明',
      'zh-Hant': '解析, 詳解, 解說, 解釋, 說明',
    },
    topic: {
      en: 'Category, Subject, Chapter',
      ko: '주제, 과목, 단원, 분류, 영역',
      ja: 'トピック, テーマ, 分野, 科目, 単元',
      'zh-Hans': '主题, 知识点, 分类, 科目, 章节',
      'zh-Hant': '主題, 知識點, 分類, 科目, 章節',
    },
    lesson: {
      en: 'Lesson key',
      ko: '레슨, 강의, 차시',
      ja: 'レッスン, 講義',
      'zh-Hans': '课时, 课节',
      'zh-Hant': '課時, 課節',
    },
    picture: PICTURE_HEADINGS,
  },
};
