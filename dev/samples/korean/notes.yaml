# Model-written Korean sample text. No native speaker or clinician has reviewed it.
What does contact time mean?: 접촉 시간이란?
The surface stays wet for that whole time. Set a timer instead of guessing.: 표면이 계속 젖어 있어야 하는 시간. 어림하지 말고 타이머 맞추기.
Ask about the dates of the next workshop.: 다음 실습 일정 문의하기.
Clean → dry → pack → sterilize. Never skip the first step.: 세척 → 건조 → 포장 → 멸균. 첫 단계는 절대 건너뛰지 않기.
The epidermis has no vessels. It is fed from the dermis below.: 표피에는 혈관이 없다. 영양분은 아래 진피에서 받는다.
Door sign on before the key turns.: 키 돌리기 전에 문에 경고 표지부터.
Eyewear must match the wavelength. Check the label, not the lens colour.: 보안경은 파장에 맞는 것으로. 렌즈 색 말고 라벨 확인하기.
The first rinse is cool. Hot water sets blood onto the metal.: 첫 헹굼은 찬물로. 뜨거운 물에는 혈액이 굳어 달라붙는다.
