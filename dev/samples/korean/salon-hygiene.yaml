# Model-written Korean sample text. No native speaker or clinician has reviewed it.
Clean tools, safe clients: 깨끗한 도구, 안전한 고객
Clean, disinfect or sterilize?: 세척, 소독, 멸균의 차이
"- **Cleaning** removes hair, oil and many germs.\n- **Disinfecting** kills most germs on a clean, hard surface, but not spores.\n- **Sterilizing** kills them all. Anything that pierces skin must be sterile.\n\n*Model-written sample content.*\n": |
  - **세척**은 머리카락, 유분, 많은 균을 씻어 냅니다.
  - **소독**은 깨끗하고 단단한 표면의 균을 대부분 죽이지만 아포는 남습니다.
  - **멸균**은 모두 죽입니다. 피부를 뚫는 도구는 반드시 멸균 상태여야 합니다.

  *AI 모델이 작성한 샘플 콘텐츠입니다.*
After every client: 고객이 바뀔 때마다
"1. **Remove** hair and debris.\n2. **Wash** with detergent, rinse and dry.\n3. **Disinfect** as the label directs.\n4. **Store** dry, in a clean, covered box, apart from used tools.\n": |
  1. 머리카락과 이물질을 **제거합니다**.
  2. 세제로 **씻고** 헹궈 말립니다.
  3. 제품 표시대로 **소독합니다**.
  4. 말려서 깨끗한 뚜껑 있는 용기에, 사용한 도구와 따로 **보관합니다**.
What is contact time?: 접촉 시간이란?
"It is how long a surface must **stay wet** for a disinfectant to work. The label states it.\n\nMix the solution as directed, and replace it if it turns cloudy. **Never mix products**: bleach can give off toxic gas.\n": |
  소독제가 효과를 내려면 표면이 **젖어 있어야 하는** 시간입니다. 제품 라벨에 적혀 있습니다.

  표시대로 희석하고, 탁해지면 교체합니다. **제품끼리 섞지 않습니다**. 락스에서 유독 가스가 나올 수 있습니다.
Reuse or throw away?: 다시 쓸까요, 버릴까요?
"Metal, glass and hard plastic can be disinfected.\n\n**Porous** items cannot. Emery boards, buffers, wooden sticks and sponges are for one client only. Towels are laundered after each use.\n": |
  금속, 유리, 단단한 플라스틱은 소독할 수 있습니다.

  **다공성** 재질은 소독할 수 없습니다. 종이 파일, 버퍼, 우드 스틱, 스펀지는 한 고객에게만 씁니다. 수건은 쓸 때마다 세탁합니다.
Never dip twice: 두 번 담그지 않기
"A spatula that has touched skin carries germs back into the pot. Warm wax is not hot enough to kill them.\n\nTake a **fresh spatula** for every dip, or put what you need in a separate dish.\n": |
  피부에 닿은 스패출러는 균을 용기 안으로 옮깁니다. 따뜻한 왁스의 온도로는 균이 죽지 않습니다.

  뜰 때마다 **새 스패출러**를 쓰거나, 필요한 만큼 따로 덜어 씁니다.
When to postpone a service: 시술을 미뤄야 할 때
"Before you start, look for open or weeping skin, live head lice, scaly bald patches, pus or swelling.\n\nIf you see one of these signs, explain **in private**, suggest a doctor or pharmacist, and offer a new date. Describe what you see, and do not diagnose.\n": |
  시작하기 전에 상처나 진물, 살아 있는 머릿니, 각질이 있는 탈모 부위, 고름, 부기가 있는지 살핍니다.

  하나라도 보이면 **따로 조용히** 설명하고, 의사나 약사와 상담하도록 권한 뒤 예약을 다시 잡습니다. 본 대로만 말하고 진단하지 않습니다.
Cuts and blood spills: 베인 상처와 혈액 처리
Salon hygiene: 미용실 위생
Daily habits for hair, nail and makeup stations, and what to do about a cut. Model-written sample content.: 헤어, 네일, 메이크업 작업대의 위생 습관과 베였을 때의 대처법을 익힙니다. AI 모델이 작성한 샘플 콘텐츠입니다.
What happens to a comb before it goes into disinfectant?: 빗을 소독액에 넣기 전에 어떻게 하나요?
It is wiped on a towel: 수건으로 닦는다
It is washed and dried: 씻어서 말린다
It is sprayed with alcohol: 알코올을 뿌린다
It is warmed: 따뜻하게 데운다
Hair, oil and product shield germs and weaken the disinfectant.: 머리카락, 유분, 제품 찌꺼기는 균을 감싸고 소독 효과를 떨어뜨립니다.
Which process reliably kills bacterial spores?: 세균의 아포까지 확실히 없애는 방법은 무엇인가요?
Salon disinfection: 일반 소독
Hot rinsing: 뜨거운 물로 헹구기
Salon disinfectants kill most germs, but spores survive them.: 미용실용 소독제는 균을 대부분 죽이지만 아포는 살아남습니다.
What is a disinfectant’s contact time?: 소독제의 접촉 시간이란 무엇인가요?
How long a surface must stay wet: 표면이 젖어 있어야 하는 시간
How long the bottle keeps once opened: 개봉 후 보관할 수 있는 기간
How long it may touch your skin: 피부에 닿아도 되는 시간
How long it takes to mix: 희석하는 데 걸리는 시간
If the surface dries or the tool comes out sooner, germs may survive.: 그 전에 표면이 마르거나 도구를 꺼내면 균이 살아남을 수 있습니다.
Which of these must be thrown away after one client?: 한 고객에게 쓰고 버려야 하는 것은 무엇인가요?
Steel nippers: 금속 니퍼
A plastic comb: 플라스틱 빗
A glass dish: 유리 그릇
An emery board: 종이 파일
It is porous, so it cannot be reliably disinfected.: 다공성 재질이어서 확실하게 소독할 수 없습니다.
You need more wax for the same client. What do you use?: 같은 고객에게 왁스를 더 발라야 합니다. 무엇으로 뜨나요?
The same spatula: 쓰던 스패출러
The same spatula after wiping it: 쓰다가 닦은 스패출러
A fresh spatula: 새 스패출러
A gloved finger: 장갑 낀 손가락
A used spatula carries germs into the pot, and warm wax does not kill them.: 쓰던 스패출러는 균을 용기로 옮기고, 따뜻한 왁스에서는 균이 죽지 않습니다.
The disinfectant in the jar has turned cloudy. What do you do?: 용기의 소독액이 탁해졌습니다. 어떻게 하나요?
Top it up: 소독액을 보충한다
Add some bleach: 락스를 조금 넣는다
Soak tools for longer: 도구를 더 오래 담근다
A contaminated solution may no longer work, and mixing products can release toxic gas.: 오염된 소독액은 효과가 없을 수 있고, 제품을 섞으면 유독 가스가 나올 수 있습니다.
Where do disinfected tools belong?: 소독한 도구는 어디에 두나요?
In your apron pocket: 앞치마 주머니
In a covered box: 뚜껑 있는 용기
On a damp towel: 젖은 수건 위
On the open counter: 작업대 위
A clean, dry, covered box keeps them away from dust, hands and used tools.: 깨끗하고 마른 용기에 뚜껑을 덮어 두어야 먼지, 손, 사용한 도구에 닿지 않습니다.
You find live head lice during a consultation. What do you do?: 상담 중에 살아 있는 머릿니를 발견했습니다. 어떻게 하나요?
Carry on with gloves: 장갑을 끼고 진행한다
Shampoo twice before cutting: 샴푸를 두 번 하고 자른다
Cut the hair dry: 마른 상태로 자른다
Postpone the service: 시술을 미룬다
Explain in private, suggest a pharmacist or doctor, and clean whatever touched the hair.: 따로 조용히 설명하고 약사나 의사와 상담하도록 권한 뒤, 머리카락에 닿은 물품을 세척합니다.
You nick a client’s ear and stop cutting. What comes next?: 고객의 귀에 상처를 내어 커트를 멈췄습니다. 다음에 할 일은 무엇인가요?
Clean your hands and put on gloves: 손 위생을 하고 장갑을 낀다
Press on the cut with a bare finger: 맨손으로 상처를 누른다
Disinfect the scissors and the station: 가위와 작업대를 소독한다
Fill in the incident record: 사고 기록을 작성한다
Protect both of you first, then press clean gauze on the cut.: 먼저 서로를 보호한 뒤 깨끗한 거즈로 상처를 누릅니다.
Whose blood do you treat as infectious?: 누구의 혈액을 감염 위험이 있는 것으로 다루나요?
That of clients who look unwell: 아파 보이는 고객
That of new clients: 처음 온 고객
Everyone’s: 모든 사람
That of clients who mention an infection: 감염 사실을 알린 고객
People can carry a blood-borne virus without symptoms and without knowing it.: 증상도 없고 본인도 모르는 채 혈액 매개 바이러스를 지니고 있을 수 있습니다.
