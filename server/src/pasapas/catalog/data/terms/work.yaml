- key: urssaf
  term: Urssaf
  explanation:
    en: >-
      The body that collects social contributions. If you are a micro-entrepreneur, you declare your turnover
      and pay on its website every month or quarter.
    fr: >-
      L’organisme qui collecte les cotisations sociales. Si vous êtes micro-entrepreneur, vous déclarez votre
      chiffre d’affaires et payez sur son site, chaque mois ou trimestre.
  example: L’Urssaf n’a pas reçu votre déclaration du premier trimestre.
  example_meaning:
    en: Urssaf has not received your declaration for the first quarter.
    fr: Vous devez déclarer ce que vous avez encaissé de janvier à mars.

- key: france_travail
  term: France Travail
  aliases: [Pôle emploi]
  explanation:
    en: >-
      The public employment service, formerly Pôle emploi. It registers jobseekers, helps them look for work
      and pays unemployment benefit.
    fr: >-
      Le service public de l’emploi, anciennement Pôle emploi. Il inscrit les demandeurs d’emploi, les accompagne
      et verse l’allocation chômage.
  example: Votre inscription à France Travail est confirmée.
  example_meaning:
    en: Your registration as a jobseeker is confirmed.
    fr: Vous êtes maintenant inscrit comme demandeur d’emploi.

- key: actualisation_mensuelle
  term: actualisation mensuelle
  explanation:
    en: >-
      The update that a jobseeker gives France Travail every month to stay registered. You report any work
      or other change.
    fr: >-
      La déclaration qu’un demandeur d’emploi fait chaque mois à France Travail pour rester inscrit. Vous
      y signalez tout travail ou autre changement.
  example: Pensez à effectuer votre actualisation mensuelle.
  example_meaning:
    en: Remember to do your monthly update.
    fr: Confirmez ce mois-ci que vous cherchez toujours un emploi.

- key: micro_entrepreneur
  term: micro-entrepreneur
  aliases: [auto-entrepreneur]
  explanation:
    en: >-
      A self-employed person under the simplest scheme. You work in your own name and pay contributions as
      a percentage of what clients pay you, within a turnover limit.
    fr: >-
      Un indépendant au régime le plus simple. Vous travaillez en votre nom et payez des cotisations en pourcentage
      de ce que vous encaissez, sous un plafond de chiffre d’affaires.
  example: Vous relevez du régime du micro-entrepreneur.
  example_meaning:
    en: You come under the micro-entrepreneur scheme.
    fr: Votre activité suit les règles simplifiées de la micro-entreprise.

- key: chiffre_affaires
  term: chiffre d’affaires
  explanation:
    en: >-
      Turnover. For a micro-entrepreneur, everything that clients actually paid in the period, without VAT
      and before any expense. It is not your profit.
    fr: >-
      Pour un micro-entrepreneur, tout ce que les clients ont réellement payé sur la période, hors TVA et
      sans déduire de frais. Ce n’est pas votre bénéfice.
  example: Déclarez votre chiffre d’affaires, même s’il est nul.
  example_meaning:
    en: Declare your turnover, even if it is zero.
    fr: Faites la déclaration même si vous n’avez rien encaissé.

- key: cotisations_sociales
  term: cotisations sociales
  explanation:
    en: >-
      Payments on earnings that fund health care, pensions and family benefits. They are separate from income
      tax. An employer deducts them; the self-employed pay Urssaf themselves.
    fr: >-
      Des sommes prélevées sur les revenus du travail pour financer la santé, la retraite et la famille. Elles
      sont distinctes de l’impôt. L’employeur les retient ; un indépendant les paie à l’Urssaf.
  example: Vos cotisations sociales sont exigibles le 30 avril.
  example_meaning:
    en: Your social contributions are due on 30 April.
    fr: Vous devez payer au plus tard le 30 avril.

- key: siret
  term: SIRET
  aliases: [numéro SIRET]
  explanation:
    en: >-
      The public 14-digit number of one place of business. It starts with the business’s SIREN. Your employer’s
      is on your payslip.
    fr: >-
      Le numéro public à 14 chiffres d’un établissement. Il commence par le SIREN de l’entreprise. Celui de
      votre employeur figure sur votre fiche de paie.
  example: Indiquez le numéro SIRET de votre employeur.
  example_meaning:
    en: Give your employer’s business number.
    fr: Recopiez les 14 chiffres qui identifient votre employeur.

- key: siren
  term: SIREN
  aliases: [numéro SIREN]
  explanation:
    en: >-
      The public 9-digit number given to a business when it is registered. It stays the same if the business
      moves.
    fr: >-
      Le numéro public à 9 chiffres attribué à une entreprise lors de son immatriculation. Il ne change pas
      si elle déménage.
  example: Votre numéro SIREN figure sur l’attestation d’immatriculation.
  example_meaning:
    en: Your SIREN is on your registration certificate.
    fr: Le numéro de votre entreprise est sur le document reçu après sa création.

- key: code_ape
  term: code APE
  aliases: [code NAF]
  explanation:
    en: The code for a business’s main activity. You receive it with your SIREN when you register.
    fr: >-
      Le code de l’activité principale d’une entreprise. Vous le recevez avec votre SIREN lors de l’immatriculation.
  example: Un code APE a été attribué à votre entreprise.
  example_meaning:
    en: Your business has been given an activity code.
    fr: Votre activité a été classée dans une catégorie officielle.

- key: guichet_formalites_entreprises
  term: guichet des formalités des entreprises
  explanation:
    en: >-
      The official website, run by the INPI, for starting, changing or closing a business. It is also called
      the guichet unique.
    fr: >-
      Le site officiel, géré par l’INPI, pour créer, modifier ou fermer une entreprise. On l’appelle aussi
      le guichet unique.
  example: Déposez votre dossier sur le guichet des formalités des entreprises.
  example_meaning:
    en: File your application on the business formalities website.
    fr: La demande se fait en ligne, sur le site de l’INPI.

- key: acre
  term: aide à la création ou à la reprise d’une entreprise
  aliases: [Acre]
  explanation:
    en: >-
      A cut in social contributions during a new business’s first months, for some founders such as those
      aged 18 to 25. A micro-entrepreneur must ask Urssaf within 60 days of starting.
    fr: >-
      Une réduction des cotisations sociales au début d’une activité, pour certains créateurs comme les 18-25
      ans. Un micro-entrepreneur doit la demander à l’Urssaf dans les 60 jours après le début.
  example: Votre demande d’Acre a été acceptée.
  example_meaning:
    en: Your request for start-up relief is approved.
    fr: Vous paierez moins de cotisations pendant les premiers mois.

- key: cotisation_fonciere_entreprises
  term: cotisation foncière des entreprises
  aliases: [CFE]
  explanation:
    en: >-
      A yearly local tax on businesses, which can apply even if you work from home. The year you start is
      exempt, but you must send form 1447-C-SD by 31 December of that year.
    fr: >-
      Un impôt local annuel des entreprises, qui peut être dû même si vous travaillez chez vous. L’année de
      création est exonérée, mais il faut envoyer le formulaire 1447-C-SD au plus tard le 31 décembre.
  example: Votre avis de CFE est disponible dans votre espace professionnel.
  example_meaning:
    en: Your local business tax notice is in your professional tax account.
    fr: Le montant à payer se trouve dans le compte en ligne de votre entreprise.

- key: franchise_base_tva
  term: franchise en base de TVA
  explanation:
    en: >-
      The rule that lets a small business charge no VAT while its turnover stays under a limit. That limit
      is lower than the one for being a micro-entrepreneur.
    fr: >-
      La règle qui dispense une petite entreprise de facturer la TVA sous un seuil de chiffre d’affaires.
      Ce seuil est plus bas que le plafond de la micro-entreprise.
  example: Votre entreprise bénéficie de la franchise en base de TVA.
  example_meaning:
    en: Your business is exempt from charging VAT.
    fr: Vous n’ajoutez pas de TVA sur vos factures.

- key: versement_liberatoire
  term: versement libératoire
  aliases: [versement forfaitaire libératoire]
  explanation:
    en: >-
      An option for micro-entrepreneurs under an income limit: you pay income tax to Urssaf with your contributions,
      as a share of turnover. You still report the turnover on your tax return.
    fr: >-
      Une option du micro-entrepreneur, sous condition de revenus : l’impôt est payé à l’Urssaf avec les cotisations,
      en pourcentage du chiffre d’affaires. Celui-ci reste à porter sur la déclaration de revenus.
  example: Souhaitez-vous opter pour le versement libératoire ?
  example_meaning:
    en: Do you want to pay income tax together with your contributions?
    fr: Voulez-vous payer l’impôt en même temps que vos cotisations ?

- key: activite_reglementee
  term: activité réglementée
  aliases: [profession réglementée]
  explanation:
    en: >-
      A trade that you may practise only with a diploma, experience or an authorisation, such as hairdressing.
    fr: >-
      Un métier que l’on ne peut exercer qu’avec un diplôme, de l’expérience ou une autorisation, comme la
      coiffure.
  example: Pour une activité réglementée, joignez une copie de votre diplôme.
  example_meaning:
    en: For a regulated trade, attach a copy of your diploma.
    fr: Prouvez que vous avez la qualification exigée pour ce métier.

- key: cdi
  term: CDI
  aliases: [contrat à durée indéterminée]
  explanation:
    en: A permanent employment contract, with no end date.
    fr: Un contrat de travail sans date de fin.
  example: Le salarié est engagé en CDI à compter du 1er mars.
  example_meaning:
    en: The employee is hired on a permanent contract from 1 March.
    fr: Vous commencez le 1er mars, sans date de fin prévue.

- key: cdd
  term: CDD
  aliases: [contrat à durée déterminée]
  explanation:
    en: A fixed-term employment contract. It ends on a set date or when a set task is over.
    fr: Un contrat de travail temporaire. Il se termine à une date fixée ou à la fin d’une mission précise.
  example: Votre CDD prend fin le 31 août.
  example_meaning:
    en: Your fixed-term contract ends on 31 August.
    fr: Le 31 août est le dernier jour de votre contrat.

- key: bulletin_paie
  term: bulletin de paie
  aliases: [fiche de paie, bulletin de salaire, bulletins de paie, fiches de paie, bulletins de salaire]
  explanation:
    en: >-
      Your monthly payslip. It shows gross pay, contributions, tax withheld and what you receive. Keep every
      one.
    fr: >-
      Le document mensuel qui détaille votre salaire : brut, cotisations, impôt prélevé et somme versée. Gardez-les
      tous.
  example: Joignez vos trois derniers bulletins de paie.
  example_meaning:
    en: Attach your last three payslips.
    fr: Envoyez le détail de votre salaire des trois derniers mois.

- key: alternance
  term: contrat en alternance
  aliases: [contrat d’alternance]
  explanation:
    en: >-
      A paid work-study contract that splits your time between an employer and a school. It is a contrat d’apprentissage
      or a contrat de professionnalisation.
    fr: >-
      Un contrat payé qui partage votre temps entre une entreprise et une école. C’est un contrat d’apprentissage
      ou de professionnalisation.
  example: Fournissez une copie de votre contrat en alternance.
  example_meaning:
    en: Provide a copy of your work-study contract.
    fr: Envoyez le contrat signé avec l’entreprise qui vous forme.
