code: caf_overpayment_waiver
title:
  en: Ask the CAF to waive a debt
  fr: Demander une remise de dette CAF
purpose:
  en: >-
    You agree that the CAF paid you too much, but you cannot repay it. Ask it to cancel all or part of the
    debt.
  fr: >-
    Vous reconnaissez que la CAF vous a trop versé, mais vous ne pouvez pas rembourser. Demandez-lui d’effacer
    tout ou partie de la dette.
sending_instructions:
  en: >-
    Send it soon, through your CAF account or by lettre recommandée avec avis de réception. Check the CAF’s
    letter for a time limit or a form to add.


    Enclose a copy of their letter and proof of your income, rent and other expenses. The CAF may refuse,
    so this letter also asks for smaller repayments.
  fr: >-
    Envoyez-la sans attendre, par votre compte CAF ou en recommandé avec avis de réception. Vérifiez si le
    courrier de la CAF indique un délai ou un formulaire à joindre.


    Joignez une copie de ce courrier et les justificatifs de vos ressources, de votre loyer et de vos autres
    charges. La CAF peut refuser : la lettre demande donc aussi un remboursement échelonné.
warning:
  en: >-
    This letter does not contest the debt, and it can be read as accepting it. If you think the CAF is wrong,
    contest first, within the time limit on its letter.
  fr: >-
    Cette lettre ne conteste pas la dette et peut être comprise comme une reconnaissance. Si vous pensez que
    la CAF se trompe, contestez d’abord, dans le délai indiqué sur son courrier.
inputs:
  - name: caf_number
    label:
      en: CAF number
      fr: Numéro d’allocataire
    hint:
      en: Your « numéro d’allocataire », printed on letters from the CAF.
      fr: Il figure sur les courriers de la CAF.
    dossier_key: housing.caf_number
  - name: letter_date
    label:
      en: Date of their letter
      fr: Date de leur courrier
    value_type: date
    scan_fact: letter_date
  - name: amount
    label:
      en: Amount they ask you to repay
      fr: Montant à rembourser
    value_type: amount
    scan_fact: amount_due
  - name: reason
    label:
      en: Why you cannot repay
      fr: Pourquoi vous ne pouvez pas rembourser
    hint:
      en: Choose a wording only if it is true for you. You can add dates and details in French.
      fr: >-
        Ne choisissez une formulation que si elle est vraie pour vous. Vous pouvez ajouter des dates et des
        précisions.
    value_type: long_text
    suggestions:
      - french: J’ai perdu mon emploi et mes revenus ont fortement baissé.
        english: I have lost my job and my income has fallen sharply.
      - french: >-
          Je poursuis des études et mes ressources couvrent à peine mon loyer et mes dépenses courantes.
        english: I am studying, and my income barely covers my rent and everyday expenses.
      - french: Je suis parent isolé et mes ressources suffisent à peine aux besoins de mon foyer.
        english: I am a single parent, and my income barely meets my household’s needs.
      - french: Un problème de santé m’empêche de travailler et a réduit mes ressources.
        english: A health problem prevents me from working and has reduced my income.
subject:
  french: Demande de remise de dette
  english: Request to waive a debt
paragraphs:
  - french: Madame, Monsieur,
    english: Dear Sir or Madam,
  - french: >-
      Par courrier du {letter_date}, vous me réclamez un trop-perçu de {amount} € sous le numéro d’allocataire
      {caf_number}. J’ai perçu cette somme de bonne foi et ma situation ne me permet pas de la rembourser.
    english: >-
      In your letter of {letter_date}, you ask me to repay an overpayment of {amount} € under CAF number {caf_number}.
      I received this money in good faith, and my situation does not allow me to repay it.
  - french: "{reason}"
    english: "{reason}"
  - french: >-
      Je sollicite donc la remise totale de cette dette ou, à défaut, une remise partielle. Si une somme reste
      à ma charge, je vous demande d’en échelonner le remboursement selon mes ressources.
    english: >-
      I therefore ask you to waive all of this debt or, failing that, part of it. If anything is left to pay,
      I ask you to spread the repayments according to my income.
  - french: >-
      Je vous remercie de bien vouloir suspendre les retenues pendant l’examen de ma demande. Vous trouverez
      ci-joint les justificatifs de mes ressources et de mes charges.
    english: >-
      Please pause deductions while you examine my request. Please find enclosed proof of my income and expenses.
  - french: Je vous prie d’agréer, Madame, Monsieur, l’expression de mes salutations distinguées.
    english: Yours faithfully,
sources:
  - id: F2269
    publisher: Service Public
    title: Doit-on rembourser des prestations familiales versées à tort ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2269
    updated_on: 2026-06-27
