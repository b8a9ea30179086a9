- code: republic_principles_commitment
  group: identity
  name:
    en: Commitment to the Republic’s principles
    fr: Engagement à respecter les principes de la République
  official_name: Contrat d’engagement à respecter les principes de la République
  description:
    en: A standard text that you sign when you ask for a residence permit.
    fr: Un texte type que vous signez pour demander un titre de séjour.
  accepted:
    en: >-
      The official text, dated and signed. Get it from ANEF or your préfecture. It is not the CIR that you sign at the
      OFII.
    fr: >-
      Le texte officiel, daté et signé. Prenez-le sur l’ANEF ou auprès de votre préfecture. Ce n’est pas le CIR signé
      à l’OFII.

- code: proof_of_resources
  group: bank
  name:
    en: Proof of resources
    fr: Justificatif de ressources
  official_name: Justificatif de ressources
  description:
    en: Shows that you have enough money to live in France.
    fr: Montre que vous avez assez d’argent pour vivre en France.
  accepted:
    en: >-
      A bank certificate, a scholarship or pension letter, payslips, or a sponsor’s statement with their identity
      document. Give one for each source of money.
    fr: >-
      Une attestation de banque, de bourse ou de pension, des bulletins de salaire, ou l’attestation d’un garant avec
      sa pièce d’identité. Donnez un document par ressource.

- code: academic_transcript
  group: employment
  name:
    en: Last year’s marks
    fr: Relevés de notes
  official_name: Relevés de notes de l’année écoulée
  description:
    en: Show that you followed your course and sat the exams.
    fr: Montrent que vous avez suivi vos cours et passé les examens.
  accepted:
    en: Your school’s official transcripts. Add your pass certificate and your latest French diploma if you have them.
    fr: >-
      Les relevés officiels de votre établissement. Ajoutez l’attestation de réussite et votre dernier diplôme
      français si vous les avez.

- code: work_permit
  group: employment
  name:
    en: Work permit
    fr: Autorisation de travail
  official_name: Autorisation de travail
  description:
    en: The State’s approval for you to hold your job.
    fr: L’accord de l’État pour que vous occupiez votre emploi.
  accepted:
    en: The permit for the job that you hold now. Your employer applied for it and can give you a copy.
    fr: L’autorisation pour votre poste actuel. Votre employeur l’a demandée et peut vous en donner une copie.

- code: work_activity_certificate
  group: employment
  name:
    en: Certificate of work activity
    fr: Attestation d’activité professionnelle
  official_name: Attestation d’activité professionnelle
  description:
    en: Proves that your employment continues.
    fr: Prouve que votre emploi continue.
  accepted:
    en: >-
      The certificate for the last 12 months, from mesdroitssociaux.gouv.fr. If you lost your job, give the employer’s
      end-of-contract certificate and your France Travail statement.
    fr: >-
      L’attestation des 12 derniers mois, sur mesdroitssociaux.gouv.fr. Si vous avez perdu votre emploi, donnez
      l’attestation de fin de contrat et votre avis de situation France Travail.

- code: business_activity_proof
  group: employment
  name:
    en: Proof of your business and income
    fr: Justificatifs d’activité indépendante
  official_name: Justificatifs d’immatriculation et de revenus de l’activité
  description:
    en: Shows that your business is registered, active and earns you a living.
    fr: Montre que votre entreprise est immatriculée, active et vous fait vivre.
  accepted:
    en: >-
      Your business or Urssaf registration, your accounts and your tax notice. Traders and craftspeople add their
      business lease, insurance and tax statement (P237).
    fr: >-
      Votre immatriculation d’entreprise ou Urssaf, vos comptes et votre avis d’impôt. Les commerçants et artisans
      ajoutent le bail, l’assurance et le bordereau de situation fiscale (P237).

- code: proof_of_cohabitation
  group: family
  name:
    en: Proof that you live together
    fr: Justificatifs de vie commune
  official_name: Justificatifs de communauté de vie
  description:
    en: Shows that you and your spouse share a home.
    fr: Montre que vous vivez avec votre conjoint.
  accepted:
    en: >-
      A sworn statement signed by both of you, plus papers in both names, such as a lease, energy bills or bank
      details.
    fr: >-
      Une déclaration sur l’honneur signée à deux, et des documents à vos deux noms : bail, factures d’énergie ou RIB.

- code: spouse_identity_document
  group: family
  name:
    en: Spouse’s identity document
    fr: Pièce d’identité du conjoint
  official_name: Pièce d’identité ou titre de séjour du conjoint
  description:
    en: Proves that your spouse is French or lives in France legally.
    fr: Prouve que votre conjoint est français ou vit légalement en France.
  accepted:
    en: A valid French passport or identity card. For a foreign spouse, both sides of their residence permit.
    fr: >-
      Un passeport ou une carte d’identité français valides. Pour un conjoint étranger, les deux faces de son titre de
      séjour.

- code: no_work_statement
  group: employment
  name:
    en: Promise not to work
    fr: Engagement de ne pas travailler
  official_name: Attestation sur l’honneur de ne pas travailler en France
  description:
    en: A visitor permit is granted only if you promise not to work in France.
    fr: La carte visiteur n’est accordée que si vous vous engagez à ne pas travailler en France.
  accepted:
    en: A sworn statement in French that you write by hand, date and sign.
    fr: Une attestation sur l’honneur en français, écrite à la main, datée et signée.

- code: ofii_medical_certificate
  group: identity
  name:
    en: OFII medical certificate
    fr: Certificat médical de l’OFII
  official_name: Certificat médical délivré par l’OFII
  description:
    en: Proves that you attended the immigration office’s medical visit.
    fr: Prouve que vous avez passé la visite médicale de l’office de l’immigration.
  accepted:
    en: The certificate that the OFII gave you after the visit. Keep the original.
    fr: Le certificat remis par l’OFII après la visite. Gardez l’original.
