# Model-written sample data: a later import that moves one session, corrects its notice and calls off another.
programs:
  - key: skin-analysis
    sessions:
      - { key: first, start: "{{day:+6}}T10:00:00+09:00", end: "{{day:+6}}T17:00:00+09:00" }
    notices:
      - key: room
        body: We now meet in **room 402**. Doors open at 9:30. Please bring a white coat.
        attachments: [handouts/Floor plan.png]

  - key: scalp-consultation
    sessions:
      - { key: first, calledOff: true }
    notices:
      - key: refunds
        title: Refunds
        body: The instructor is unwell. Fees go back to the account that you paid from within three days.
        session: first
