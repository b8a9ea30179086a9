- code: non_conviction_declaration
  group: employment
  name:
    en: No-conviction statement
    fr: Déclaration de non-condamnation
  official_name: Déclaration sur l’honneur de non-condamnation et attestation de filiation
  description:
    en: You state that no conviction bars you from running a business, and give your parents’ names.
    fr: >-
      Vous déclarez qu’aucune condamnation ne vous interdit de gérer une entreprise, et donnez le nom de vos
      parents.
  accepted:
    en: A statement that you write, date and sign yourself. It is not a criminal record extract.
    fr: >-
      Une déclaration que vous rédigez, datez et signez vous-même. Ce n’est pas un extrait de casier judiciaire.

- code: professional_qualification
  group: employment
  name:
    en: Diploma or licence to practise
    fr: Diplôme ou autorisation d’exercer
  official_name: Diplôme, titre ou autorisation d’exercice
  description:
    en: Shows that you may work in a regulated trade, such as hairdressing.
    fr: Montre que vous pouvez exercer une activité réglementée, comme la coiffure.
  accepted:
    en: A copy of the diploma, title or authorisation that your trade requires.
    fr: Une copie du diplôme, du titre ou de l’autorisation exigés pour votre métier.

- code: spouse_information_statement
  group: employment
  name:
    en: Statement that your spouse was told
    fr: Attestation d’information du conjoint
  official_name: Attestation de délivrance de l’information donnée au conjoint
  description:
    en: Confirms that you told your spouse how business debts can affect the property you share.
    fr: >-
      Confirme que vous avez informé votre conjoint des effets des dettes professionnelles sur vos biens communs.
  accepted:
    en: The official model statement, dated and signed.
    fr: L’attestation sur le modèle officiel, datée et signée.

- code: bank_refusal_letter
  group: bank
  name:
    en: Bank’s refusal letter
    fr: Lettre de refus de la banque
  official_name: Lettre de refus d’ouverture de compte
  description:
    en: Lets you ask the Banque de France to name a bank for you.
    fr: Permet de demander à la Banque de France de vous désigner une banque.
  accepted:
    en: >-
      The bank’s written refusal. If it never answered: the postal receipt or counter receipt for your request,
      more than 15 days old.
    fr: >-
      Le refus écrit de la banque. Sans réponse de sa part : l’accusé de réception ou la preuve de dépôt de
      votre demande, datant de plus de 15 jours.
