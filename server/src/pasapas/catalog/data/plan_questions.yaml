- dossier_key: identity.nationality_group
  question:
    en: Where is your passport from?
    fr: De quel pays est votre passeport ?
  hint:
    en: >-
      The EEA is the EU plus Iceland, Liechtenstein and Norway. The UK is outside it. With two passports, choose the
      European one.
    fr: >-
      L’EEE réunit l’UE, l’Islande, le Liechtenstein et la Norvège, sans le Royaume-Uni. Avec deux passeports,
      choisissez l’européen.

- dossier_key: identity.status
  question:
    en: What brings you to France?
    fr: Pourquoi venez-vous en France ?
  hint:
    en: Choose the main reason. If you have a visa or a permit, choose the one written on it.
    fr: Choisissez le motif principal. Si vous avez un visa ou un titre de séjour, prenez celui qui y est écrit.

- dossier_key: identity.arrival_date
  question:
    en: When did you arrive?
    fr: Quelle est votre date d’arrivée ?
  hint:
    en: >-
      Several deadlines count from this day. Check your entry stamp or ticket. Not here yet? Give the date you plan to
      arrive.
    fr: >-
      Plusieurs délais partent de ce jour. Vérifiez votre cachet d’entrée ou votre billet. Pas encore en France ?
      Indiquez la date prévue.

- dossier_key: identity.permit_expiry
  question:
    en: When does your visa or permit end?
    fr: Quand votre visa ou votre titre expire-t-il ?
  hint:
    en: Copy the end date from your residence card, or from your visa if you have no card yet.
    fr: Recopiez la date de fin de votre carte de séjour, ou de votre visa si vous n’avez pas encore de carte.
  when:
    identity.nationality_group: [non_eu]

- dossier_key: family.household
  question:
    en: Who lives with you in France?
    fr: Qui vit avec vous en France ?
  hint:
    en: Children add school, health cover and perhaps family benefits to your plan.
    fr: Avec des enfants, votre plan inclut l’école, leur couverture santé et peut-être des allocations.

- dossier_key: housing.status
  question:
    en: Where are you living?
    fr: Comment vous logez-vous ?
  hint:
    en: Tenants may get help with the rent. Owners have a declaration to make.
    fr: Les locataires peuvent avoir une aide au logement. Les propriétaires ont une déclaration à faire.

- dossier_key: identity.driving_licence
  question:
    en: Do you have a driving licence?
    fr: Avez-vous un permis de conduire ?
  hint:
    en: What counts is the country that issued it. Some licences must be exchanged for a French one.
    fr: C’est le pays qui l’a délivré qui compte. Certains permis doivent être échangés contre un permis français.
