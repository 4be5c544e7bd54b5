# Model-written Korean text that test/screens/ types, or looks for inside a PDF or CSV file.
wavelength: 파장
laser: 레이저
autoclave: 고압증기멸균기
Steam sterilization: 증기 멸균
From used to sterile: 사용 후부터 멸균까지
Layer 2: 2번 층
Floor plan: 층별 안내도
Workshop handbook: 실습 교재
The day: 하루
Eyewear must match the wavelength and the optical density.: 보안경은 파장과 광학 밀도가 모두 맞아야 한다.
What does PA++++ describe?: PA++++는 무엇을 나타낼까?
Protection from UVA. SPF is about UVB.: UVA 차단 정도. SPF는 UVB.
Clean, rinse and dry each instrument before it is packed.: 기구는 하나씩 세척하고 헹궈서 완전히 말린 뒤에 포장한다.
