import * as z from 'zod';

/** Korea's provinces and metropolitan cities. */
export const REGIONS = [
  'seoul',
  'gyeonggi',
  'incheon',
  'busan',
  'daegu',
  'daejeon',
  'gwangju',
  'ulsan',
  'sejong',
  'gangwon',
  'chungbuk',
  'chungnam',
  'jeonbuk',
  'jeonnam',
  'gyeongbuk',
  'gyeongnam',
  'jeju',
] as const;
export const regionSchema = z.enum(REGIONS);

export const EMPLOYMENT_TYPES = ['full', 'part', 'contract'] as const;
export const employmentSchema = z.enum(EMPLOYMENT_TYPES);

export const SHIFTS = ['day', 'night'] as const;
export const shiftSchema = z.enum(SHIFTS);
export const PREFERRED_SHIFTS = [...SHIFTS, 'any'] as const;

const MAX_SALARY_KRW = 2_000_000_000;
/** Won a year. */
export const salarySchema = z.number().min(0).max(MAX_SALARY_KRW).int();

/** Null means no preference. */
export const preferredConditionsSchema = z.object({
  prefRegion: regionSchema.nullable(),
  prefEmployment: employmentSchema.nullable(),
  prefMinSalaryKrw: salarySchema.nullable(),
  prefShift: z.enum(PREFERRED_SHIFTS),
});
export type PreferredConditions = z.infer<typeof preferredConditionsSchema>;
