# Model-written Korean sample text. No native speaker or clinician has reviewed it.
Hanbit Dermatology (sample): 한빛피부과 (샘플)
Onyu Skin Studio (sample): 온유스킨 (샘플)
Minjun Park: 박민준
Nursing: 간호팀
Yuna Jung: 정유나
Haeun Lee: 이하은
Sample Administrator: 샘플 관리자
Seoyeon Kim: 김서연
Jiwoo Choi: 최지우
member with weeks of history: 몇 주간의 기록이 있는 회원
new member, e-mail not verified: 이메일 인증 전인 신규 회원
staff with every feature: 모든 기능을 쓰는 직원
staff on a roster: 교대 근무 직원
staff with leave turned off: 휴가 기능이 꺼진 직원
operator of the clinic: 의원 운영자
