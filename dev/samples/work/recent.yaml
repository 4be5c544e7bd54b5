# Sample data, written by a language model. The people, events and comments are fictional.
missions:
  - {
      key: consultation,
      organization: hanbit,
      staffId: n-017,
      title: Shadow a consultation,
      due: "{{day:+7}}",
    }
feedback:
  - key: first-laser
    organization: hanbit
    staffId: n-017
    rating: 5
    date: "{{day:-1}}"
    comment: I was nervous about my first laser session. Every step was explained, and so was the aftercare.
reports:
  - key: learning-report
    organization: hanbit
    staffId: n-017
    title: Learning report (sample)
    file: learning-report.pdf
