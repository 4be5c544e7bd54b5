# Sample data. Each staff login has one assignment that is overdue, one due soon and one without a date.
assignments:
  - { key: n-017-sharps, organization: hanbit, staffId: n-017, material: sharps-injury-protocol }
  - {
      key: yearly-infection,
      organization: hanbit,
      everyone: true,
      course: infection-control,
      dueDate: "{{day:-2}}",
    }
  - { key: nursing-laser, organization: hanbit, group: Nursing, course: laser-safety, dueDate: "{{day:+4}}" }
  - { key: s-004-hands, organization: onyu, staffId: s-004, material: hand-hygiene, dueDate: "{{day:-1}}" }
  - {
      key: s-004-skin,
      organization: onyu,
      staffId: s-004,
      course: skin-care-foundations,
      dueDate: "{{day:+3}}",
    }
  - { key: s-004-patients, organization: onyu, staffId: s-004, course: patient-safety-ko }
