# Sample data, and not a full list. It lets the samples take annual leave in a year that the holiday library lacks.
holidays:
  - { audience: public, date: "{{year:-1}}-12-25", name: 기독탄신일 }
  - { audience: public, date: "{{year:0}}-01-01", name: 1월 1일 }
  - { audience: public, date: "{{year:0}}-12-25", name: 기독탄신일 }
  - { audience: public, date: "{{year:+1}}-01-01", name: 1월 1일 }
