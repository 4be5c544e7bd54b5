# Model-written Korean sample text. No native speaker or clinician has reviewed it.
Hand hygiene: 손 위생
How germs travel: 균은 어떻게 옮을까요?
"In a clinic, germs move between patients mostly on the **hands of staff**.\n\nTaking a pulse or touching a bed rail is enough to pick them up, and your hands still look clean.\n\n*Model-written sample content.*\n": |
  의료기관에서 균은 주로 **직원의 손**을 통해 환자 사이를 오갑니다.

  맥박을 재거나 침대 난간만 만져도 균이 묻지만, 손은 여전히 깨끗해 보입니다.

  *AI 모델이 작성한 샘플 콘텐츠입니다.*
The five moments: 손 위생의 다섯 시점
"1. **Before** touching a patient\n2. **Before** a clean or aseptic task\n3. **After** a risk of body fluid exposure\n4. **After** touching a patient\n5. **After** touching their surroundings\n": |
  1. 환자 접촉 **전**
  2. 청결·무균 처치 **전**
  3. 체액 노출 위험 **후**
  4. 환자 접촉 **후**
  5. 환자 주변 환경 접촉 **후**
Rub or wash?: 소독할까요, 씻을까요?
"When hands look clean, use an **alcohol rub**. It is faster and kinder to skin. Rub for **20 to 30 seconds**, until your hands are dry.\n\nWashing takes **40 to 60 seconds**. Dry with a single-use towel, and turn off the tap with it.\n": |
  눈에 보이는 오염이 없으면 **알코올 손 소독제**를 씁니다. 더 빠르고 피부 자극도 적습니다. 마를 때까지 **20~30초** 문지릅니다.

  물과 비누로는 **40~60초** 씻습니다. 일회용 타월로 닦고, 그 타월로 수도꼭지를 잠급니다.
When only soap will do: 꼭 비누로 씻어야 할 때
"Alcohol does not lift dirt or kill spores. Use **soap and water**:\n\n- when you can see dirt, blood or body fluid\n- after using the toilet\n- after possible contact with spores, such as those of *C. difficile*\n": |
  알코올은 오염물을 씻어 내거나 아포를 죽이지 못합니다. 이럴 때는 **물과 비누**를 씁니다.

  - 오염물, 혈액, 체액이 보일 때
  - 화장실을 다녀온 뒤
  - 디피실균 등의 아포에 닿았을 수 있을 때
Six surfaces to cover: 빠짐없이 여섯 부위
"Rub the **palms**, the **backs**, and **between the fingers**. Then do the **knuckles**, each **thumb**, and the **fingertips** against the other palm.\n\nKeep the same order every time.\n": |
  **손바닥**, **손등**, **손가락 사이**를 문지릅니다. 이어서 **손가락 등**과 양쪽 **엄지**를 문지르고, **손끝**은 반대쪽 손바닥에 비빕니다.

  매번 같은 순서로 합니다.
The parts most often missed: 자주 놓치는 부위
"A quick palm-to-palm rub misses the **thumbs**, the **fingertips** and the skin **between the fingers**.\n\nThese are the parts that touch the patient most.\n": |
  손바닥만 맞대고 비비면 **엄지**, **손끝**, **손가락 사이**가 빠집니다.

  환자에게 가장 많이 닿는 곳이 바로 이 부위입니다.
Nails, rings and cuts: 손톱, 반지, 상처
"Germs shelter under long or artificial nails and beneath jewellery.\n\n- Keep nails **short and natural**.\n- Take off rings and watches.\n- Cover cuts with a waterproof dressing.\n": |
  긴 손톱, 인조 손톱, 장신구 밑에는 균이 남기 쉽습니다.

  - 손톱은 **짧게** 깎고 인조 손톱은 하지 않습니다.
  - 반지와 시계는 뺍니다.
  - 상처는 방수 드레싱으로 덮습니다.
Gloves are not a substitute: 장갑을 껴도 손 위생
"Gloves can have holes too small to see, and hands pick up germs as the gloves come off.\n\nClean your hands **before and after** wearing them.\n": |
  장갑에는 보이지 않는 구멍이 있을 수 있고, 벗을 때 손에 균이 묻기도 합니다.

  장갑을 **끼기 전과 벗은 뒤**에 손 위생을 합니다.
Cleaning instruments: 기구 세척
Gloves and masks: 장갑과 마스크
Infection control: 감염 관리
Clean hands, safe instruments and protective equipment. Model-written sample content.: 손 위생, 기구 재처리, 개인 보호구 사용법을 익힙니다. AI 모델이 작성한 샘플 콘텐츠입니다.
How do germs most often move between patients in a clinic?: 의료기관에서 균이 환자 사이를 오가는 가장 흔한 경로는 무엇인가요?
Through the ventilation: 환기 장치
On the floor: 바닥
On the hands of staff: 직원의 손
In tap water: 수돗물
Even brief contact leaves germs on hands that still look clean.: 잠깐만 닿아도 깨끗해 보이는 손에 균이 남습니다.
When do you clean your hands if you wear gloves?: 장갑을 낄 때 손 위생은 언제 하나요?
Only before putting them on: 끼기 전에만
Only after taking them off: 벗은 뒤에만
Only if they tear: 찢어졌을 때만
Before and after wearing them: 끼기 전과 벗은 뒤
Gloves can have unseen holes, and hands pick up germs as the gloves come off.: 장갑에는 보이지 않는 구멍이 있을 수 있고, 벗을 때도 손에 균이 묻습니다.
How long does cleaning your hands with an alcohol rub take?: 알코올 손 소독제로 얼마 동안 문지르나요?
20 to 30 seconds: 20~30초
5 to 10 seconds: 5~10초
60 to 90 seconds: 60~90초
2 to 3 minutes: 2~3분
That is long enough to cover all six surfaces and rub them dry.: 여섯 부위를 모두 문질러 말리는 데 필요한 시간입니다.
Your hands are visibly soiled. What should you do before touching the next patient?: 손에 오염물이 보입니다. 다음 환자를 만지기 전에 어떻게 하나요?
Use an alcohol hand rub: 알코올 손 소독제를 쓴다
Wash with soap and water: 물과 비누로 씻는다
Put on fresh gloves: 새 장갑을 낀다
Wipe them with a dry towel: 마른 수건으로 닦는다
Alcohol does not lift dirt. Soap and running water carry it away.: 알코올은 오염물을 없애지 못합니다. 비누와 흐르는 물로 씻어 냅니다.
Which parts of the hands are missed most often?: 손 위생에서 가장 자주 놓치는 부위는 어디인가요?
The centres of the palms: 손바닥 가운데
The heels of the hands: 손바닥 아래쪽
Thumbs and fingertips: 엄지와 손끝
The fronts of the fingers: 손가락 앞면
A palm-to-palm rub does not reach them, so each needs a step of its own.: 손바닥만 비벼서는 닿지 않으므로 따로 문질러야 합니다.
What comes first for a used instrument?: 사용한 기구는 가장 먼저 어떻게 처리하나요?
Cleaning: 세척
Disinfection: 소독
Packing: 포장
Sterilization: 멸균
Soil shields microbes, so disinfection and sterilization work reliably only on a clean surface.: 오염물이 미생물을 감싸므로, 표면이 깨끗해야 소독과 멸균이 제대로 됩니다.
What does an instrument that enters sterile tissue need after cleaning?: 무균 조직에 들어가는 기구는 세척한 뒤 무엇이 필요한가요?
An alcohol wipe: 알코올 솜으로 닦기
Low-level disinfection: 낮은 수준 소독
High-level disinfection: 높은 수준 소독
It is a critical item, so it must be free of all microbes, spores included.: 고위험 기구이므로 아포를 포함한 모든 미생물을 없애야 합니다.
A sterilized pouch is sealed but damp. What do you do?: 멸균한 파우치가 밀봉된 채 젖어 있습니다. 어떻게 하나요?
Use it straight away: 바로 사용한다
Process it again: 재처리한다
Let it dry on the shelf: 선반에서 말린다
Use it if the indicator changed: 표지자 색이 변했으면 사용한다
Moisture draws microbes through the paper, so a wet pack is not sterile.: 습기를 따라 미생물이 포장지를 통과하므로 젖은 포장은 멸균 상태로 보지 않습니다.
Which protective item goes on last?: 보호구 중 가장 나중에 착용하는 것은 무엇인가요?
Gown: 가운
Mask: 마스크
Eyewear: 보안경
Gloves: 장갑
Gloves go on last, so that they stay clean and cover the cuffs of the gown.: 장갑은 마지막에 껴야 깨끗하게 유지되고 가운 소매 끝을 덮을 수 있습니다.
Your mask has become damp. What do you do?: 마스크가 축축해졌습니다. 어떻게 하나요?
Replace it: 새것으로 바꾼다
Turn it inside out: 뒤집어서 쓴다
Lower it until it dries: 마를 때까지 내려 둔다
Wear a second one over it: 위에 한 장 더 쓴다
A damp mask protects less well. Remove it by the loops and clean your hands.: 젖은 마스크는 보호 효과가 떨어집니다. 끈을 잡고 벗은 뒤 손 위생을 합니다.
Instrument manual · 기구 재처리 지침서: 기구 재처리 지침서
