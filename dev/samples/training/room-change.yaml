# Model-written sample data: a later import that publishes one notice.
programs:
  - key: skin-analysis
    notices:
      - key: room
        title: The room has changed
        body: We now meet in **room 402**. Doors open at 9:30. Please bring a white coat.
        session: first
        attachments: [handouts/Floor plan.png]
