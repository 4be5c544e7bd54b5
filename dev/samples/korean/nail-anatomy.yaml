# Model-written Korean sample text. No native speaker or clinician has reviewed it.
Nail anatomy: 손톱의 구조
The parts you can see: 눈에 보이는 부분
"The **nail plate** is hard keratin. It looks pink because of the vessels beneath it.\n\nThe pale **lunula** is the visible part of the matrix. **Nail folds** frame the plate.\n\n*Model-written sample content.*\n": |
  **조갑**은 단단한 케라틴입니다. 아래의 혈관이 비쳐 분홍색으로 보입니다.

  하얀 **반월**은 조모가 드러난 부분이고, **손톱 주름**이 조갑을 둘러쌉니다.

  *AI 모델이 작성한 샘플 콘텐츠입니다.*
How fast nails grow: 손톱이 자라는 속도
"A fingernail grows out in about **six months**. A big toenail takes **a year or more**.\n\nThe plate is not alive and cannot heal, so damage from over-filing stays until it grows out.\n": |
  손톱이 모두 새로 자라는 데는 약 **6개월**, 엄지발톱은 **1년 이상** 걸립니다.

  조갑은 스스로 회복하지 못하므로, 지나친 파일링으로 생긴 손상은 자라 나갈 때까지 남습니다.
Where the nail is made: 손톱이 만들어지는 곳
"The **matrix**, under the skin at the base, makes the plate. The plate then slides forward over the **nail bed**.\n\nWork gently near the base. An injured matrix can leave a permanent ridge.\n": |
  뿌리 쪽 피부 밑의 **조모**(매트릭스)가 조갑을 만듭니다. 조갑은 **조상**(네일 베드) 위로 밀려 나갑니다.

  뿌리 근처는 부드럽게 다룹니다. 조모를 다치면 영구적인 굴곡이 남을 수 있습니다.
Cuticle or nail fold?: 큐티클과 손톱 주름
"The **cuticle** is thin, dead tissue that clings to the plate. The **nail fold** behind it is living skin.\n\nTogether they seal the matrix from germs. Cutting the fold opens a way in for infection.\n": |
  **큐티클**은 조갑에 붙은 얇은 죽은 조직이고, 그 뒤의 **손톱 주름**은 살아 있는 피부입니다.

  둘이 함께 균으로부터 조모를 지킵니다. 주름을 자르면 감염되기 쉽습니다.
When to refer to a doctor: 진료를 권해야 할 때
"Do not cover these with polish or gel:\n\n- a new or changing **dark streak**\n- a **thick, crumbling** or lifting plate\n- a **red, swollen** or painful fold\n": |
  이런 손톱은 폴리시나 젤로 덮지 않습니다.

  - 새로 생겼거나 변하는 **검은 줄**
  - **두꺼워지거나 부스러지거나** 들뜬 조갑
  - **붉게 붓거나** 아픈 손톱 주름
