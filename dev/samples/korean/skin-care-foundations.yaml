# Model-written Korean sample text. No native speaker or clinician has reviewed it.
Skin anatomy: 그림으로 보는 피부
What skin does: 피부가 하는 일
"Skin is an organ of nearly two square metres. It:\n\n- keeps **germs and irritants** out\n- keeps **water** in\n- sheds **heat** by sweat and blood flow\n- senses **touch**, warmth and pain\n\n*Model-written sample content.*\n": |
  피부는 넓이가 2제곱미터 가까이 되는 기관입니다.

  - **균과 자극 물질**을 막습니다.
  - **수분**을 지킵니다.
  - 땀과 혈류로 **열**을 내보냅니다.
  - **촉감**, 온도, 통증을 느낍니다.

  *AI 모델이 작성한 샘플 콘텐츠입니다.*
Three layers, three jobs: 세 개의 층, 세 가지 역할
"The **epidermis** is the barrier. It has no blood vessels of its own.\n\nThe **dermis** holds collagen, vessels and nerves. Below it, **fat** cushions and insulates.\n": |
  **표피**는 장벽 역할을 하며 혈관이 없습니다.

  **진피**에는 콜라겐, 혈관, 신경이 있습니다. 그 아래 **피하지방**은 충격을 흡수하고 체온을 지킵니다.
How the epidermis renews: 표피의 재생
"New cells form in the **basal layer**. They rise, flatten and fill with keratin, then shed from the horny layer, or **stratum corneum**.\n\nThis takes about four to six weeks, and slows with age.\n": |
  새 세포는 **기저층**에서 생깁니다. 위로 올라가며 납작해지고 케라틴으로 채워진 뒤 **각질층**에서 떨어져 나갑니다.

  약 4~6주가 걸리고, 나이가 들수록 느려집니다.
Bricks and mortar: 벽돌과 시멘트
"In the stratum corneum, flat cells are the bricks. **Ceramides, cholesterol and fatty acids** are the mortar.\n\nHot water, harsh cleansers and too much exfoliation strip the mortar, so skin feels tight and stings.\n": |
  각질층에서 납작한 세포는 벽돌, **세라마이드, 콜레스테롤, 지방산**은 시멘트 역할을 합니다.

  뜨거운 물, 강한 세정제, 지나친 각질 제거로 이 지질이 씻겨 나가면 피부가 당기고 따갑습니다.
Where colour comes from: 피부색은 어디에서 올까요?
"**Melanocytes** in the basal layer pass melanin to nearby cells, where it shades their DNA from UV.\n\nAll skin tones have about the same number of melanocytes. The amount and kind of melanin differ.\n": |
  기저층의 **멜라닌세포**가 주변 세포에 건넨 멜라닌은 자외선으로부터 DNA를 보호합니다.

  멜라닌세포의 수는 피부색과 관계없이 비슷하고, 멜라닌의 양과 종류가 다릅니다.
Strength and spring: 강도와 탄력
"Fibroblasts in the dermis make two fibres. **Collagen** gives strength, and **elastin** lets skin spring back.\n\nBoth decline with age. Sun and smoking speed up the loss.\n": |
  진피의 섬유아세포는 두 가지 섬유를 만듭니다. **콜라겐**은 강도를, **엘라스틴**은 탄력을 줍니다.

  둘 다 나이가 들면서 줄고, 햇빛과 흡연이 이를 앞당깁니다.
Oil and sweat: 피지와 땀
"**Sebaceous glands** release oil into hair follicles. They are densest on the face and scalp, and absent from the palms and soles.\n\nMost **sweat glands** open straight onto the surface and cool the body.\n": |
  **피지선**은 모낭으로 피지를 내보냅니다. 얼굴과 두피에 가장 많고 손바닥과 발바닥에는 없습니다.

  **땀샘**은 대부분 피부 표면으로 바로 열려 체온을 낮춥니다.
The acid mantle: 산성 보호막
"Healthy skin is mildly acidic, at about **pH 4.5 to 5.5**. This suits its barrier and its normal bacteria.\n\nTraditional soap is alkaline, and can raise the pH of skin for hours.\n": |
  건강한 피부는 **pH 4.5~5.5** 정도의 약산성입니다. 피부 장벽과 상재균에 알맞은 환경입니다.

  일반 비누는 알칼리성이어서 피부의 pH를 몇 시간 동안 높일 수 있습니다.
Reading a skin type: 피부 타입 읽기
Sun protection: 자외선으로부터 피부 지키기
Skin care foundations: 피부 과학 입문
How skin is built, how to read its type and how to protect it. Model-written sample content.: 그림과 영상으로 피부의 구조, 타입 판별, 보호 방법을 배웁니다. AI 모델이 작성한 샘플 콘텐츠입니다.
Which layer has no blood vessels of its own?: 혈관이 없는 층은 어디인가요?
The upper dermis: 진피 상부
The epidermis: 표피
The deep dermis: 진피 하부
Subcutaneous fat: 피하지방
Oxygen and nutrients reach the epidermis from the vessels of the dermis below.: 표피는 아래쪽 진피의 혈관에서 산소와 영양분을 공급받습니다.
Where do new epidermal cells form?: 새 표피 세포는 어디에서 만들어지나요?
The horny layer: 각질층
The granular layer: 과립층
The fat layer: 지방층
The basal layer: 기저층
Basal cells divide, and the new cells rise to the surface over about four to six weeks.: 기저층에서 분열한 세포가 약 4~6주에 걸쳐 표면으로 올라갑니다.
What seals the gaps between the cells of the skin barrier?: 피부 장벽에서 세포 사이를 메우는 것은 무엇인가요?
Ceramides and other lipids: 세라마이드 등의 지질
Collagen and elastin fibres: 콜라겐과 엘라스틴 섬유
Melanin granules: 멜라닌 과립
Dried sweat: 마른 땀
Ceramides, cholesterol and fatty acids are the mortar that keeps water in and irritants out.: 세라마이드, 콜레스테롤, 지방산이 세포 사이를 메워 수분을 지키고 자극을 막습니다.
What lets skin spring back after it is stretched?: 늘어난 피부를 제자리로 돌아오게 하는 것은 무엇인가요?
Keratin: 케라틴
Collagen: 콜라겐
Elastin: 엘라스틴
Sebum: 피지
Elastin gives recoil and collagen gives strength. Fibroblasts in the dermis make both.: 엘라스틴은 탄력을, 콜라겐은 강도를 줍니다. 둘 다 진피의 섬유아세포가 만듭니다.
What is the usual pH of the surface of healthy skin?: 건강한 피부 표면의 pH는 보통 얼마인가요?
2.5 to 3.5: 2.5~3.5
4.5 to 5.5: 4.5~5.5
6.5 to 7.5: 6.5~7.5
8.5 to 9.5: 8.5~9.5
Mild acidity supports the barrier and the skin’s normal bacteria.: 약산성 환경이 피부 장벽과 상재균을 지켜 줍니다.
A client has a shiny forehead and nose, and tight cheeks. Which skin type is this?: 이마와 코는 번들거리고 볼은 당기는 고객의 피부 타입은 무엇인가요?
Combination: 복합성
Oily: 지성
Dry: 건성
Balanced: 중성
Combination skin has an oily T-zone and drier cheeks.: 복합성 피부는 T존에 유분이 많고 볼은 더 건조합니다.
What is dehydrated skin short of?: 탈수 피부에 부족한 것은 무엇인가요?
Oil: 유분
Melanin: 멜라닌
Water: 수분
Dry skin is short of oil. Dehydration is a passing lack of water, and even oily skin can have it.: 건성 피부는 유분이 부족합니다. 탈수는 일시적인 수분 부족이어서 지성 피부에도 생깁니다.
What does PA++++ on a sunscreen describe?: 자외선 차단제의 PA++++는 무엇을 나타내나요?
Water resistance: 내수성
UVB protection: UVB 차단 정도
Hours of wear: 지속 시간
UVA protection: UVA 차단 정도
PA grades protection from UVA. SPF measures protection from sunburn, which is mainly caused by UVB.: PA는 UVA 차단 등급입니다. SPF는 주로 UVB가 일으키는 일광 화상을 막는 정도입니다.
How often should sunscreen be reapplied outdoors?: 야외에서 자외선 차단제는 얼마나 자주 덧바르나요?
Every six hours: 6시간마다
Every two hours: 2시간마다
Once at midday: 한낮에 한 번
Never if it is SPF 50: SPF 50이면 덧바르지 않는다
The film wears off whatever its SPF. Reapply sooner after swimming, sweating or towelling.: SPF와 관계없이 차단막은 지워집니다. 수영을 했거나 땀을 흘렸거나 수건으로 닦았다면 더 일찍 덧바릅니다.
A client’s mole has changed shape since the last visit. What do you do?: 고객의 점 모양이 지난 방문 때와 달라졌습니다. 어떻게 하나요?
Exfoliate it gently: 부드럽게 각질을 제거한다
Check it again next month: 다음 달에 다시 살핀다
Refer them to a doctor: 진료를 권한다
Tell them that it is harmless: 괜찮다고 안심시킨다
A changing mole needs a medical opinion. Do not treat over it or offer a diagnosis.: 변하는 점은 의사가 봐야 합니다. 그 부위를 관리하거나 진단하지 않습니다.
Anatomy: 피부 구조
Skin types: 피부 유형
UV light: 자외선
