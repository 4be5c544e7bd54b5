# Model-written Korean sample text. No native speaker or clinician has reviewed it.
Registered nurse: 간호사
Skin therapist: 피부 관리사
Clinic anniversary: 개원 기념일
Noticed a lidocaine allergy on the intake form and told the doctor before the numbing cream was applied.: 문진표에서 리도카인 알레르기를 확인하고, 마취 크림을 바르기 전에 의사에게 알렸습니다.
The medication fridge's temperature was not logged at closing. We went over the closing checklist together.: 마감 때 약품 냉장고 온도를 기록하지 않았습니다. 마감 점검표를 함께 다시 확인했습니다.
Guided a new colleague through the sterilization routine in their first week.: 입사 첫 주인 동료에게 멸균 절차를 차근차근 알려 주었습니다.
Check the emergency kit: 응급 키트 점검하기
Update the sterilizer log: 멸균기 기록 정리하기
Read the privacy guide: 개인정보 보호 지침 읽기
Restock treatment room 2: 2번 관리실 물품 채우기
Kind and careful, but nobody told me that my appointment was running 20 minutes late.: 친절하고 꼼꼼했지만, 예약이 20분 늦어진다는 안내를 받지 못했어요.
Quarterly review (sample): 분기 평가 (샘플)
Shadow a consultation: 상담 참관하기
I was nervous about my first laser session. Every step was explained, and so was the aftercare.: 첫 레이저 시술이라 긴장했는데, 과정마다 설명해 주시고 관리 방법도 알려 주셨어요.
Learning report (sample): 학습 보고서 (샘플)
Wound care seminar: 상처 관리 세미나
Trip to Jeju: 제주 여행
Dental surgery: 치과 수술
Moving house: 이사
Two nurses are already away on these days. The week after is free.: 그 기간에는 이미 간호사 두 명이 휴가입니다. 그다음 주는 가능합니다.
Bank appointment: 은행 업무
Visiting family: 가족 방문
Nursing licence: 간호사 면허증
Health certificate: 건강 진단서
