import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../samples/logins';
import { createTranslator, type SampleLanguage } from '../samples/translation';

const INSTRUCTIONS: Record<SampleLanguage, { heading: string; formHint: string; languageHint: string }> = {
  en: {
    heading: `Sample logins, all with the password ${SAMPLE_PASSWORD}`,
    formHint: '(an e-mail address on the Member form; organization code / staff ID on the Staff form)',
    languageHint: '한국어 샘플로 실행하려면: SAMPLE_LANGUAGE=ko npm run dev',
  },
  ko: {
    heading: `샘플 계정의 비밀번호는 모두 ${SAMPLE_PASSWORD} 입니다.`,
    formHint: '(회원은 이메일 주소로, 직원은 기관 코드 / 직원 ID로 로그인합니다)',
    languageHint: 'For the English samples: SAMPLE_LANGUAGE=en npm run dev',
  },
};

export function formatSampleLogins(language: SampleLanguage): string {
  const { heading, formHint, languageHint } = INSTRUCTIONS[language];
  const translate = createTranslator(language);
  const logins = Object.values(SAMPLE_LOGINS).map(
    ({ authSubject, description }) =>
      `  ${authSubject.replace('/', ' / ').padEnd(22)}${translate(description)}`,
  );
  return [heading, formHint, ...logins, '', languageHint].map((line) => `  ${line}`).join('\n');
}
