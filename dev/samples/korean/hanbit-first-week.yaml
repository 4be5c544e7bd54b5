# Model-written Korean sample text. No native speaker or clinician has reviewed it.
How we work at Hanbit: 한빛의 일하는 방식
One way through the clinic: 물품은 한 방향으로
"Supplies move from the **clean store** to a **treatment room**, then to the **utility room**.\n\nNothing that was opened or used returns to the clean store until it has been reprocessed.\n\n*Model-written sample content of a fictional clinic.*\n": |
  물품은 **청결 물품실**에서 **시술실**을 거쳐 **세척실**로 이동합니다.

  개봉했거나 사용한 물품은 재처리를 마치기 전에는 청결 물품실에 다시 들이지 않습니다.

  *가상의 의원을 배경으로 AI 모델이 작성한 샘플 콘텐츠입니다.*
Check every patient: 모든 환자를 확인하기
"Ask the patient to say their **full name** and **date of birth**, and compare both with the chart.\n\nDo it again before every procedure, even for someone you know well.\n": |
  환자가 **이름**과 **생년월일**을 직접 말하도록 여쭙고, 둘 다 차트와 대조합니다.

  잘 아는 분이라도 시술 전마다 다시 확인합니다.
Turning a room over: 시술실 정리 순서
"1. **Clear** waste, linen and instruments.\n2. **Clean and disinfect** the bed, trolley and lamp handle.\n3. Take off your gloves and **clean your hands**.\n4. **Restock** for the next patient.\n": |
  1. 폐기물, 린넨, 기구를 **치웁니다**.
  2. 침대, 카트, 조명 손잡이를 **닦고 소독합니다**.
  3. 장갑을 벗고 **손 위생**을 합니다.
  4. 다음 환자에게 쓸 물품을 **채웁니다**.
Anyone can say “Pause”: 누구나 “잠깐만요”
"If something looks wrong, say **“Pause, please.”** Everyone stops and checks, whatever your role.\n\nReport mistakes and near misses to the head nurse on the same day.\n": |
  이상한 점이 보이면 “**잠깐만요**”라고 말합니다. 누가 말했든 모두 멈추고 함께 확인합니다.

  오류와 근접 오류는 그날 수간호사에게 보고합니다.
Sharps injury protocol: 주사침 자상 대응 지침
Your first week at Hanbit: 한빛에서의 첫 주
The habits that everyone at this fictional clinic shares. Model-written sample content.: 가상의 의원에서 모든 직원이 함께 지키는 습관을 익힙니다. AI 모델이 작성한 샘플 콘텐츠입니다.
Where does a used instrument go from the treatment room?: 시술실에서 사용한 기구는 어디로 보내나요?
The clean store: 청결 물품실
The utility room: 세척실
The next treatment room: 옆 시술실
Supplies move one way, so used items never meet sterile ones.: 물품이 한 방향으로 움직여야 사용한 기구와 멸균 물품이 섞이지 않습니다.
Which two details identify a patient?: 환자를 확인하는 두 가지 정보는 무엇인가요?
Name and date of birth: 이름과 생년월일
Name and room number: 이름과 진료실 번호
Face and appointment time: 얼굴과 예약 시간
Rooms and times change. A name and a date of birth belong to the person.: 장소와 시간은 바뀔 수 있지만 이름과 생년월일은 그 사람의 정보입니다.
You have disinfected the bed and taken off your gloves. What comes next?: 침대를 소독하고 장갑을 벗었습니다. 다음에 할 일은 무엇인가요?
Restock the trolley: 카트에 물품을 채운다
Call the next patient: 다음 환자를 부른다
Clean your hands: 손 위생을 한다
Hands pick up germs as gloves come off, and would pass them to the fresh supplies.: 장갑을 벗을 때 손에 묻은 균이 새 물품으로 옮을 수 있습니다.
Who may pause a procedure that looks wrong?: 시술에 이상한 점이 보일 때 누가 멈출 수 있나요?
Anyone: 누구나
Only the doctor: 의사만
Only the head nurse: 수간호사만
Whoever notices a problem first is the right person to speak.: 문제를 먼저 알아챈 사람이 말해야 합니다.
When do you report a near miss?: 근접 오류는 언제 보고하나요?
At the monthly meeting: 월례 회의 때
On the same day: 발생한 당일
Only if it happens again: 같은 일이 또 생겼을 때만
A prompt report lets the clinic remove the cause before anyone is harmed.: 바로 보고해야 누군가 다치기 전에 원인을 없앨 수 있습니다.
