# Model-written Korean sample text. No native speaker or clinician has reviewed it.
Hands-on skin analysis: 피부 분석 실습
Licensed aestheticians, nurses and final-year students.: 피부 미용사, 간호사, 졸업 예정자
"A day of supervised practice in pairs. You will learn to:\n\n- run a consultation in the same order each time\n- tell a **skin type** from a **skin condition**\n- recognise what to refer to a doctor\n\nThis is a model-written sample program.\n": |
  강사의 지도 아래 2인 1조로 하루 동안 실습합니다.

  - 매번 같은 순서로 상담하기
  - **피부 타입**과 **피부 상태** 구별하기
  - 진료를 권해야 할 징후 알아보기

  AI 모델이 작성한 샘플 프로그램입니다.
Gangnam Training Hall (sample): 강남 교육관 (샘플)
4F, 12 Sample-ro, Gangnam-gu, Seoul: 서울 강남구 샘플로 12, 4층
Seocho Annex (sample): 서초 별관 (샘플)
2F, 7 Sample-ro, Seocho-gu, Seoul: 서울 서초구 샘플로 7, 2층
What is your current role?: 현재 어떤 일을 하시나요?
Aesthetician: 피부 미용사
Nurse: 간호사
Student: 학생
What would you most like to practise?: 가장 연습하고 싶은 내용은 무엇인가요?
What to read beforehand: 미리 읽어 오실 자료
Read **pages 2 and 3** of the handbook and watch the short video. Save the video before you come, because the signal in the hall is weak.: 교재 **2~3쪽**을 읽고 짧은 영상을 보고 오세요. 교육장은 통신이 원활하지 않으니 영상을 미리 저장해 주세요.
Where we meet: 교육 장소 안내
We meet in **room 401**. Doors open at 9:30.: 교육은 **401호**에서 진행합니다. 9시 30분부터 입장할 수 있습니다.
Busan clinic tour: 부산 클리닉 탐방
At least one year of work in a clinic. You arrange your own travel and hotel.: 의료기관 경력 1년 이상. 교통편과 숙소는 각자 준비합니다.
"Visit three clinics in two days, and follow a patient's path from reception to aftercare.\n\nThis is a model-written sample tour.\n": |
  이틀 동안 의원 세 곳을 방문해 접수부터 사후 관리까지 환자의 동선을 따라가 봅니다.

  AI 모델이 작성한 샘플 프로그램입니다.
Haeundae Medical Plaza (sample): 해운대 메디컬 플라자 (샘플)
30 Sample-daero, Haeundae-gu, Busan: 부산 해운대구 샘플대로 30
The itinerary is ready: 일정표가 나왔습니다
We walk between the clinics, so wear flat, closed shoes.: 의원 사이는 걸어서 이동하니 굽이 낮고 앞이 막힌 신발을 신어 주세요.
Meeting point and visitor passes: 집합 장소와 방문증
Collect your pass at the **east lobby desk** from 9:40. Bring photo ID.: 9시 40분부터 **동편 로비 안내 데스크**에서 방문증을 받으세요. 사진이 있는 신분증이 필요합니다.
Laser safety lab: 레이저 안전 실습
Clinic staff who work in or near a laser room.: 레이저실이나 그 주변에서 일하는 의료기관 직원
"Set up a controlled area, match eyewear to wavelength and rehearse an emergency stop.\n\nThis is a model-written sample program.\n": |
  관리 구역을 설정하고, 파장에 맞는 보안경을 고르고, 비상 정지를 연습합니다.

  AI 모델이 작성한 샘플 프로그램입니다.
Pangyo Skills Centre (sample): 판교 실습 센터 (샘플)
8 Sample-ro, Bundang-gu, Seongnam: 경기 성남시 분당구 샘플로 8
Wound dressing practice: 상처 드레싱 실습
Licensed nurses and nursing assistants.: 간호사, 간호조무사
"Assess, measure and dress simulated wounds, then write the record.\n\nThis is a model-written sample program.\n": |
  모형 상처를 사정하고 크기를 재어 드레싱한 뒤 기록을 작성합니다.

  AI 모델이 작성한 샘플 프로그램입니다.
Daejeon Simulation Centre (sample): 대전 시뮬레이션 센터 (샘플)
5 Sample-ro, Seo-gu, Daejeon: 대전 서구 샘플로 5
Your checklist: 실습 점검표
We use this at every station. Keep it for your own ward.: 모든 실습에서 이 점검표를 씁니다. 근무하시는 병동에서도 활용해 보세요.
Scalp and hair consultation: 두피·모발 상담
Licensed hairdressers and salon trainees.: 미용사, 미용실 수습 직원
"Examine the scalp before a chemical service, and practise saying no kindly.\n\nThis is a model-written sample program.\n": |
  펌이나 염색 전에 두피를 살피고, 시술이 어려울 때 정중히 안내하는 법을 연습합니다.

  AI 모델이 작성한 샘플 프로그램입니다.
Dongseong Hair Studio (sample): 동성 헤어 스튜디오 (샘플)
21 Sample-gil, Jung-gu, Daegu: 대구 중구 샘플길 21
How long have you worked in a salon?: 미용실 경력은 얼마나 되시나요?
Under a year: 1년 미만
1 to 3 years: 1~3년
Over 3 years: 3년 초과
Is there a case you would like to discuss?: 함께 이야기하고 싶은 사례가 있나요?
Operating theatre observation day: 수술실 일일 참관
Nurses with at least two years in an operating theatre.: 수술실 경력 2년 이상인 간호사
"Watch set-up, counts and recovery from the observation room.\n\nThis is a model-written sample tour.\n": |
  참관실에서 수술 준비, 계수, 회복 과정을 지켜봅니다.

  AI 모델이 작성한 샘플 프로그램입니다.
Apgujeong Surgical Campus (sample): 압구정 수술 교육원 (샘플)
44 Sample-ro, Gangnam-gu, Seoul: 서울 강남구 샘플로 44
Reprocessing dental instruments: 치과 기구 재처리
Dental hygienists and assistants.: 치과위생사, 치과 진료 보조 인력
"Take a tray from chairside to sterile storage, and read the indicators on the way.\n\nThis is a model-written sample program.\n": |
  진료대에서 멸균 보관까지 기구를 직접 처리하며 멸균 표지자 읽는 법을 익힙니다.

  AI 모델이 작성한 샘플 프로그램입니다.
Songdo Dental Academy (sample): 송도 치과 아카데미 (샘플)
9 Sample-daero, Yeonsu-gu, Incheon: 인천 연수구 샘플대로 9
Difficult conversations at the front desk: 접수대의 어려운 대화
"Role-play late arrivals, complaints and privacy requests in small groups.\n\nThis is a model-written sample program.\n": |
  예약 지각, 불만, 개인정보 문의 상황을 소그룹 역할극으로 연습합니다.

  AI 모델이 작성한 샘플 프로그램입니다.
Chuncheon Community Hall (sample): 춘천 시민 교육관 (샘플)
3 Sample-gil, Chuncheon: 강원 춘천시 샘플길 3
Jeju bridal makeup studio tour: 제주 웨딩 메이크업 탐방
Makeup artists. The cost covers two nights and local transport.: 메이크업 아티스트. 참가비에 2박 숙박과 현지 교통이 포함됩니다.
"Join three studios on location, and see how they keep a kit clean outdoors.\n\nThis is a model-written sample tour.\n": |
  스튜디오 세 곳의 야외 촬영에 동행해 밖에서도 도구를 청결하게 관리하는 법을 배웁니다.

  AI 모델이 작성한 샘플 프로그램입니다.
Aewol Studio Village (sample): 애월 스튜디오 마을 (샘플)
60 Sample-ro, Aewol-eup, Jeju: 제주 제주시 애월읍 샘플로 60
We now meet in **room 402**. Doors open at 9:30. Please bring a white coat.: 교육 장소가 **402호**로 바뀌었습니다. 9시 30분부터 입장할 수 있습니다. 흰 가운을 가져오세요.
Refunds: 환불 안내
The instructor is unwell. Fees go back to the account that you paid from within three days.: 강사의 건강 사정으로 교육을 취소합니다. 참가비는 3일 안에 입금하신 계좌로 돌려드립니다.
Telling dry skin from dehydrated skin.: 건성 피부와 수분 부족 피부를 구별하는 법이요.
This day is for nurses with two years in a theatre.: 수술실 경력이 2년 이상인 간호사만 참가할 수 있습니다.
