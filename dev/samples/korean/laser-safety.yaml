# Model-written Korean sample text. No native speaker or clinician has reviewed it.
Light and tissue: 빛과 조직
What makes a laser different: 레이저는 무엇이 다를까요?
"A lamp spreads many wavelengths in all directions. A laser sends **one wavelength** in a **narrow beam**, with its waves in step.\n\nThe beam can still injure an eye across a room.\n\n*Model-written sample content.*\n": |
  전등은 여러 파장의 빛을 사방으로 퍼뜨립니다. 레이저는 위상이 같은 **한 파장**의 빛을 **가는 빔**으로 보냅니다.

  방 반대편에 있어도 눈을 다칠 수 있습니다.

  *AI 모델이 작성한 샘플 콘텐츠입니다.*
Many beams are invisible: 보이지 않는 빔
"We see from about **400 to 700 nanometres** (nm). Many treatment lasers work beyond that, in the infrared.\n\nThe coloured dot on the skin is only an aiming beam.\n": |
  사람의 눈은 약 **400~700나노미터**(nm)의 빛을 봅니다. 치료용 레이저는 이를 벗어난 적외선을 쓰는 경우가 많습니다.

  피부에 보이는 색 점은 조준광일 뿐입니다.
Four things light can do: 빛의 네 가지 작용
"Light that meets skin is reflected, scattered, transmitted or absorbed.\n\nOnly **absorbed** light treats the tissue. **Reflected** light is a hazard to everyone in the room.\n": |
  피부에 닿은 빛은 반사, 산란, 투과되거나 흡수됩니다.

  치료 효과는 **흡수된** 빛에서만 나옵니다. **반사된** 빛은 방 안의 모든 사람에게 위험합니다.
The three main chromophores: 세 가지 주요 발색단
"A chromophore is what absorbs the light. Each favours certain wavelengths.\n\n- **Melanin**, in hair and pigment\n- **Haemoglobin**, in blood vessels\n- **Water**, in all living tissue\n": |
  발색단은 빛을 흡수하는 물질이며, 저마다 잘 흡수하는 파장이 다릅니다.

  - 털과 색소의 **멜라닌**
  - 혈관 속 **헤모글로빈**
  - 살아 있는 모든 조직의 **물**
Heating only the target: 표적만 가열하기
"A brief pulse of the right wavelength heats its target more than the skin around it. This is **selective photothermolysis**.\n\nMelanin in the epidermis absorbs light too, so tanned or darker skin burns more easily.\n": |
  알맞은 파장을 짧게 조사하면 표적이 주변 피부보다 더 뜨거워집니다. 이를 **선택적 광열분해**라고 합니다.

  표피의 멜라닌도 빛을 흡수하므로, 그을렸거나 어두운 피부는 화상을 입기 더 쉽습니다.
Which part of the eye is at risk?: 눈의 어느 부위가 위험할까요?
"The eye focuses visible and near-infrared light onto the **retina**. The injury can be painless and permanent.\n\nWavelengths above 1,400 nm, such as that of a CO₂ laser, are absorbed by water and burn the **cornea**.\n": |
  가시광선과 근적외선은 **망막**에 초점이 맺힙니다. 통증 없이 영구적인 손상이 생길 수 있습니다.

  CO₂ 레이저처럼 1,400 nm를 넘는 파장은 물에 흡수되어 **각막**에 화상을 입힙니다.
Laser safety basics: 레이저 안전 기본
Treatment room checklist: 시술실 점검표
Laser safety: 레이저 안전
What laser light does to tissue, and how to keep a treatment room safe. Model-written sample content.: 레이저가 조직에 미치는 영향과 시술실을 안전하게 관리하는 방법을 배웁니다. AI 모델이 작성한 샘플 콘텐츠입니다.
Which hazard class do most treatment lasers belong to?: 치료용 레이저는 대부분 어느 위험 등급에 속하나요?
Class 1: 1등급
Class 2: 2등급
Class 3R: 3R등급
Class 4: 4등급
Class 4 is the highest. Its beam can injure eyes and skin, and start a fire.: 4등급이 가장 높습니다. 눈과 피부를 다치게 하고 불을 낼 수도 있습니다.
How do you know that eyewear suits the laser in use?: 보안경이 사용 중인 레이저에 맞는지 무엇으로 확인하나요?
By its labelled wavelength and OD: 표시된 파장과 광학 밀도(OD)
By the colour of its lenses: 렌즈의 색
By how dark the room looks through it: 썼을 때 어두운 정도
By its brand: 제조사
Lenses of one colour can block quite different wavelengths. Only the label tells you which, and how strongly.: 색이 같은 렌즈도 막는 파장은 전혀 다를 수 있습니다. 어떤 파장을 얼마나 막는지는 라벨로만 알 수 있습니다.
Which light has a treatment effect on tissue?: 조직에 치료 효과를 내는 빛은 무엇인가요?
Reflected light: 반사된 빛
Transmitted light: 투과한 빛
Absorbed light: 흡수된 빛
The aiming beam: 조준광
Light gives up its energy only where a chromophore absorbs it.: 빛은 발색단에 흡수될 때만 에너지를 전달합니다.
Which chromophore is the target in a blood vessel?: 혈관에서 표적이 되는 발색단은 무엇인가요?
Haemoglobin: 헤모글로빈
Haemoglobin in red blood cells absorbs the light and heats the vessel.: 적혈구의 헤모글로빈이 빛을 흡수해 혈관을 가열합니다.
Which part of the eye is most at risk from a 1,064 nm beam?: 1,064 nm 빔에 가장 손상되기 쉬운 눈 부위는 어디인가요?
The retina: 망막
The cornea: 각막
The eyelid: 눈꺼풀
The tear duct: 눈물관
The eye focuses light of 400 to 1,400 nm onto the retina, even when that light is invisible.: 400~1,400 nm의 빛은 보이지 않더라도 망막에 초점이 맺힙니다.
Why does tanned skin burn more easily under a laser?: 그을린 피부가 레이저에 화상을 입기 쉬운 이유는 무엇인가요?
It holds less water: 수분이 적어서
It reflects more of the beam: 빔을 더 많이 반사해서
It has more melanin: 멜라닌이 많아서
It has fewer blood vessels: 혈관이 적어서
Melanin in the epidermis absorbs energy that was meant for the target.: 표적에 가야 할 에너지를 표피의 멜라닌이 흡수합니다.
The operator pauses to reposition the patient. What happens first?: 시술자가 환자의 자세를 바꾸려고 멈춥니다. 먼저 할 일은 무엇인가요?
The handpiece is aimed at the floor: 핸드피스를 바닥으로 향한다
The laser is set to Standby: 대기 모드로 전환한다
Eyewear comes off: 보안경을 벗는다
An assistant takes the foot switch: 보조자가 풋 스위치를 맡는다
In Standby, an accidental press of the switch cannot fire the laser.: 대기 모드에서는 실수로 스위치를 눌러도 레이저가 나오지 않습니다.
The skin has just been wiped with alcohol. What must happen before treatment?: 방금 피부를 알코올로 닦았습니다. 시술 전에 어떻게 해야 하나요?
It is covered with dry gauze: 마른 거즈로 덮는다
It is wiped with more alcohol: 알코올로 한 번 더 닦는다
Oxygen is turned on: 산소를 튼다
It dries completely: 완전히 말린다
A laser can ignite wet alcohol and its vapour.: 덜 마른 알코올과 그 증기는 레이저에 불이 붙을 수 있습니다.
What is the main protection against laser plume?: 레이저 연기를 막는 가장 중요한 수단은 무엇인가요?
A surgical mask: 수술용 마스크
A smoke evacuator: 연기 흡입기
An open door: 열어 둔 문
A fan beside the bed: 침대 옆 선풍기
An evacuator held within about 5 cm captures fine particles that pass through or around a surgical mask.: 흡입기를 약 5 cm 이내에 두면 수술용 마스크로 막지 못하는 미세 입자를 빨아들일 수 있습니다.
A colleague may have caught a reflected beam in one eye, but feels no pain. What do they need?: 동료의 눈에 반사된 빔이 들어간 것 같은데 통증은 없다고 합니다. 무엇이 필요한가요?
An urgent eye examination: 응급 안과 진료
A rest in a darkened room: 어두운 방에서 휴식
An eyewash and a cold compress: 눈 세척과 냉찜질
Nothing unless it starts to hurt: 아프기 전까지는 필요 없음
The retina has no pain receptors, so a serious injury can be painless.: 망막에는 통각 수용체가 없어 심하게 다쳐도 아프지 않을 수 있습니다.
