# Model-written Korean sample text. No native speaker or clinician has reviewed it.
Laser room nurse: 레이저실 간호사
"Prepare patients and rooms for laser sessions, and lead aftercare.\n\n**What you will do**\n\n- Check eye protection and device logs before each session\n- Explain aftercare and make follow-up calls\n\n**What you need**\n\n- A nursing licence\n- Two years in a dermatology clinic\n": |
  레이저 시술 전 환자 안내와 시술실 준비, 사후 관리를 맡습니다.

  **담당 업무**

  - 시술 전 눈 보호구와 장비 기록 확인
  - 시술 후 주의 사항 안내와 경과 확인 전화

  **자격 요건**

  - 간호사 면허
  - 피부과 경력 2년 이상
Senior aesthetician: 선임 피부 관리사
Plan facial care for returning clients and coach two junior colleagues. The contract runs for **twelve months**.: 재방문 고객의 관리 계획을 세우고 후배 두 명을 지도합니다. 계약 기간은 **12개월**입니다.
Clinic coordinator: 병원 코디네이터
Maru Dental (sample): 마루치과 (샘플)
Welcome patients, manage the appointment book and explain treatment costs, three days a week.: 환자 응대, 예약 관리, 진료비 안내를 맡습니다. 주 3일 근무합니다.
Recovery room nurse: 회복실 간호사
Daon Plastic Surgery (sample): 다온성형외과 (샘플)
Monitor patients after day surgery and prepare them for discharge. A nursing licence is required.: 당일 수술 환자의 상태를 살피고 퇴원을 준비합니다. 간호사 면허가 필요합니다.
Infection control nurse: 감염 관리 간호사
Saebom Hospital (sample): 새봄병원 (샘플)
Run hand hygiene audits, track sterilization records and train new staff across four outpatient clinics.: 외래 네 곳의 손 위생 모니터링, 멸균 기록 관리, 신규 직원 교육을 맡습니다.
Head nurse: 수간호사
Areum Skin Clinic (sample): 아름피부과 (샘플)
Lead a team of six nurses, and own the roster, supplies and safety checks. **Five years** of experience are required.: 간호사 여섯 명의 팀을 이끌고 근무표, 물품, 안전 점검을 책임집니다. **5년 이상**의 경력이 필요합니다.
Night ward nurse: 병동 야간 전담 간호사
Pureun Hospital (sample): 푸른병원 (샘플)
Care for a 30-bed surgical ward on fifteen nights a month. Housing is available nearby.: 30병상 외과 병동에서 월 15일 야간 근무합니다. 인근 기숙사를 이용할 수 있습니다.
Orthodontic hygienist: 교정과 치과위생사
Bada Dental (sample): 바다치과 (샘플)
Take scans and photographs, assist with adjustments and teach appliance care.: 구강 스캔과 사진 촬영, 교정 진료 보조, 장치 관리 교육을 담당합니다.
Scalp care specialist: 두피 관리사
Sup Hair Lab (sample): 숲 헤어랩 (샘플)
Give scalp treatments and keep photo records of each client's course. Training is paid.: 두피 관리를 하고 고객별 경과를 사진으로 기록합니다. 교육 기간에도 급여를 지급합니다.
Bridal makeup artist: 웨딩 메이크업 아티스트
Studio Noeul (sample): 스튜디오 노을 (샘플)
Do trials and wedding-day makeup, mostly on weekend mornings. Bring a portfolio to the interview.: 주로 주말 오전에 리허설과 본식 메이크업을 담당합니다. 면접 때 포트폴리오를 가져오세요.
International patient coordinator: 국제 진료 코디네이터
Guide patients from first enquiry to follow-up, in **Japanese or Chinese** as well as Korean.: 첫 문의부터 사후 관리까지 환자를 안내합니다. 한국어와 함께 **일본어 또는 중국어**를 사용합니다.
Spa therapist: 스파 테라피스트
Oreum Resort Spa (sample): 오름 리조트 스파 (샘플)
Give facial and body treatments to resort guests. Housing and meals are provided.: 투숙객의 얼굴과 전신 관리를 담당합니다. 숙식을 제공합니다.
Sterile supply technician: 중앙공급실 직원
Seorak Medical Centre (sample): 설악의료원 (샘플)
Clean, pack and sterilize instruments for the next day's operations, three nights a week.: 다음 날 수술에 쓸 기구를 세척, 포장, 멸균합니다. 주 3일 야간 근무합니다.
Seasonal vaccination nurse: 예방접종 단기 간호사
Screen patients and give vaccinations during a three-month campaign.: 3개월의 접종 기간 동안 예진표 확인과 예방접종을 담당합니다.
Laser aftercare: 레이저 사후 관리
Wound dressing: 상처 드레싱
IV therapy: 정맥 주사
Patient counselling: 환자 상담
Japanese: 일본어
Dermatology nurse, 6 years: 경력 6년의 피부과 간호사
Surgical ward nurse: 외과 병동 간호사
Miso Skin Clinic (sample): 미소피부과 (샘플)
Dermatology nurse: 피부과 간호사
Six years in surgical and dermatology nursing. I run a two-room laser suite, wrote its aftercare guide and train new colleagues.: 외과 병동과 피부과에서 6년간 일했습니다. 레이저실 두 곳을 맡아 사후 관리 안내서를 만들었고, 신규 직원 교육도 담당하고 있습니다.
Sample Licensing Board: 샘플 면허 관리원
Basic life support: 기본 소생술
Sample Training Centre: 샘플 교육원
We would like to meet you next week, and will write to you to agree on a time.: 다음 주에 면접을 진행하고자 합니다. 일정은 따로 연락드리겠습니다.
