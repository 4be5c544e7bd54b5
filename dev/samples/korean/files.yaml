# The Korean version of each sample file that contains text. Paths are relative to the loader.
documents/cleaning-instruments.pdf: documents/ko/cleaning-instruments.pdf
documents/cuts-and-blood-spills.pdf: documents/ko/cuts-and-blood-spills.pdf
documents/reprocessing-manual.pdf: documents/ko/reprocessing-manual.pdf
documents/sharps-injury-protocol.pdf: documents/ko/sharps-injury-protocol.pdf
documents/sun-protection.pdf: documents/ko/sun-protection.pdf
documents/treatment-room-checklist.pdf: documents/ko/treatment-room-checklist.pdf
pictures/bare-hands.png: pictures/ko/bare-hands.png
pictures/chromophores.png: pictures/ko/chromophores.png
pictures/clinic-zones.png: pictures/ko/clinic-zones.png
pictures/contact-time.png: pictures/ko/contact-time.png
pictures/dermis.png: pictures/ko/dermis.png
pictures/epidermis.png: pictures/ko/epidermis.png
pictures/eye-hazard.png: pictures/ko/eye-hazard.png
pictures/five-moments.png: pictures/ko/five-moments.png
pictures/glove-sequence.png: pictures/ko/glove-sequence.png
pictures/hand-transmission.png: pictures/ko/hand-transmission.png
pictures/laser-light.png: pictures/ko/laser-light.png
pictures/laser-spectrum.png: pictures/ko/laser-spectrum.png
pictures/light-interactions.png: pictures/ko/light-interactions.png
pictures/melanocyte.png: pictures/ko/melanocyte.png
pictures/missed-areas.png: pictures/ko/missed-areas.png
pictures/nail-cuticle.png: pictures/ko/nail-cuticle.png
pictures/nail-growth.png: pictures/ko/nail-growth.png
pictures/nail-matrix.png: pictures/ko/nail-matrix.png
pictures/nail-parts.png: pictures/ko/nail-parts.png
pictures/nail-referral.png: pictures/ko/nail-referral.png
pictures/no-double-dipping.png: pictures/ko/no-double-dipping.png
pictures/patient-check.png: pictures/ko/patient-check.png
pictures/postpone-service.png: pictures/ko/postpone-service.png
pictures/room-turnover.png: pictures/ko/room-turnover.png
pictures/rub-or-wash.png: pictures/ko/rub-or-wash.png
pictures/selective-heating.png: pictures/ko/selective-heating.png
pictures/single-use.png: pictures/ko/single-use.png
pictures/six-surfaces.png: pictures/ko/six-surfaces.png
pictures/skin-barrier.png: pictures/ko/skin-barrier.png
pictures/skin-functions.png: pictures/ko/skin-functions.png
pictures/skin-glands.png: pictures/ko/skin-glands.png
pictures/skin-layers.png: pictures/ko/skin-layers.png
pictures/skin-ph.png: pictures/ko/skin-ph.png
pictures/soap-and-water.png: pictures/ko/soap-and-water.png
pictures/speak-up.png: pictures/ko/speak-up.png
pictures/three-levels.png: pictures/ko/three-levels.png
pictures/tool-routine.png: pictures/ko/tool-routine.png
questions/skin-care-practice.csv: questions/ko/skin-care-practice.csv
videos/gloves-and-masks.mp4: videos/ko/gloves-and-masks.mp4
videos/laser-safety-basics.mp4: videos/ko/laser-safety-basics.mp4
videos/reading-a-skin-type.mp4: videos/ko/reading-a-skin-type.mp4
handouts/Floor plan.png: handouts/ko/층별 안내도.png
handouts/The five steps.mp4: handouts/ko/상담 다섯 단계.mp4
handouts/Tour itinerary.pdf: handouts/ko/탐방 일정표.pdf
handouts/Workshop handbook.pdf: handouts/ko/실습 교재.pdf
handouts/Wound assessment checklist.pdf: handouts/ko/상처 사정 점검표.pdf
certificate.png: ko/certificate.png
Nursing licence.png: 간호사 면허증.png
Life support certificate.png: 기본 소생술 수료증.png
nursing-licence.jpg: ko/간호사 면허증.jpg
health-certificate.pdf: ko/건강 진단서.pdf
quarterly-review.pdf: ko/분기 평가.pdf
learning-report.pdf: ko/학습 보고서.pdf
