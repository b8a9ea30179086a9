- key: assurance_maladie
  term: Assurance maladie
  explanation:
    en: France’s public health insurance, often called “la Sécu”. It refunds part of your medical costs.
    fr: L’assurance santé publique, souvent appelée « la Sécu ». Elle rembourse une partie de vos frais médicaux.
  example: Ces soins sont pris en charge par l’Assurance maladie.
  example_meaning:
    en: Public health insurance pays all or part of this care.
    fr: Ces soins sont remboursés, en tout ou en partie.

- key: cpam
  term: CPAM
  aliases: [caisse primaire d’assurance maladie, caisse d’assurance maladie]
  explanation:
    en: Your local health insurance office. It registers you, pays your refunds and answers on 3646.
    fr: Le bureau local de l’Assurance maladie. Il vous inscrit, verse vos remboursements et répond au 3646.
  example: Adressez ce formulaire à la CPAM de votre lieu de résidence.
  example_meaning:
    en: Send this form to the health insurance office where you live.
    fr: Envoyez ce formulaire à la caisse dont dépend votre domicile.

- key: msa
  term: MSA
  aliases: [Mutualité sociale agricole]
  explanation:
    en: The social security fund for people who work in farming. It takes the place of the CPAM and the CAF for them.
    fr: >-
      La sécurité sociale des personnes qui travaillent dans l’agriculture. Pour elles, elle remplace la CPAM et la
      CAF.
  example: En tant que salarié agricole, vous relevez de la MSA.
  example_meaning:
    en: As a farm worker, you deal with the MSA.
    fr: "Vous travaillez dans l’agriculture : votre caisse est la MSA."

- key: ameli
  term: Ameli
  aliases: [compte ameli]
  explanation:
    en: The website and app of the Assurance maladie. Your account shows your refunds, certificates and messages.
    fr: >-
      Le site et l’application de l’Assurance maladie. Votre compte contient vos remboursements, vos attestations et
      vos messages.
  example: Votre relevé est consultable sur votre compte ameli.
  example_meaning:
    en: Your statement is in your online health insurance account.
    fr: Connectez-vous à votre compte pour voir vos remboursements.

- key: puma
  term: PUMa
  aliases: [protection universelle maladie]
  explanation:
    en: >-
      The right to public health cover for anyone who works in France, or lives here legally and stably. Without a
      job, you usually wait 3 months.
    fr: >-
      Le droit à l’Assurance maladie pour toute personne qui travaille en France, ou y vit de façon stable et
      régulière. Sans emploi, il faut en général attendre 3 mois.
  example: Vos droits sont ouverts au titre de la protection universelle maladie.
  example_meaning:
    en: You are now covered by public health insurance.
    fr: Vos soins peuvent maintenant être remboursés.

- key: numero_securite_sociale
  term: Numéro de sécurité sociale
  aliases: [NIR, numéro de sécu]
  explanation:
    en: >-
      Your lifelong number for health insurance, work and pensions. It has 13 digits and a 2-digit key. Keep it
      private.
    fr: >-
      Votre numéro à vie pour la santé, le travail et la retraite. Il compte 13 chiffres et une clé à 2 chiffres.
      Gardez-le confidentiel.
  example: Votre numéro de sécurité sociale définitif vous a été attribué.
  example_meaning:
    en: You now have your permanent number.
    fr: Vous avez maintenant votre numéro à vie.

- key: numero_identification_attente
  term: Numéro d’identification d’attente
  aliases: [NIA, numéro de sécurité sociale provisoire]
  explanation:
    en: >-
      A temporary social security number, used while your birth documents are checked. You can’t order a carte Vitale
      with it.
    fr: >-
      Un numéro de sécurité sociale provisoire, utilisé pendant la vérification de votre état civil. Il ne permet pas
      de commander une carte Vitale.
  example: Un numéro d’identification d’attente vous est attribué.
  example_meaning:
    en: You have a temporary number for now.
    fr: Vous avez pour l’instant un numéro provisoire.

- key: carte_vitale
  term: Carte Vitale
  explanation:
    en: >-
      The free green card that you show to doctors and pharmacies. It sends your refund claim automatically. It is not
      a payment card.
    fr: >-
      La carte verte gratuite à présenter au médecin et à la pharmacie. Elle transmet automatiquement la demande de
      remboursement. Ce n’est pas une carte de paiement.
  example: Pensez à mettre à jour votre carte Vitale.
  example_meaning:
    en: Update your card, for example at a pharmacy terminal.
    fr: Passez votre carte dans une borne, par exemple en pharmacie.

- key: attestation_droits
  term: Attestation de droits
  aliases: [attestation Vitale]
  explanation:
    en: >-
      The certificate that proves you have French health insurance. Download it from ameli and use it when you have no
      carte Vitale.
    fr: >-
      Le document qui prouve votre affiliation à l’Assurance maladie. Téléchargez-le sur ameli et utilisez-le si vous
      n’avez pas de carte Vitale.
  example: À défaut de carte Vitale, présentez votre attestation de droits.
  example_meaning:
    en: If you have no card, show your certificate of cover.
    fr: Sans carte, montrez ce document.

- key: assure_social
  term: Assuré social
  aliases: [assurée sociale, assurés sociaux]
  explanation:
    en: A person who has health insurance in their own name. On a form, “l’assuré” is the person whose number is used.
    fr: >-
      Une personne couverte par l’Assurance maladie en son propre nom. Sur un formulaire, « l’assuré » est celui dont
      le numéro est utilisé.
  example: Le remboursement est versé sur le compte de l’assuré social.
  example_meaning:
    en: The refund goes to the insured person’s account.
    fr: L’argent va à la personne dont le numéro est utilisé.

- key: ayant_droit
  term: Ayant droit
  explanation:
    en: >-
      Someone who has rights through another person. In health insurance, it is a minor covered through a parent.
      Adults are insured in their own name.
    fr: >-
      Une personne qui a des droits grâce à une autre. Pour l’Assurance maladie, c’est un mineur rattaché à un parent.
      Les adultes sont assurés en leur nom.
  example: Votre enfant est enregistré en qualité d’ayant droit.
  example_meaning:
    en: Your child is covered under your number.
    fr: Votre enfant est couvert avec votre numéro.

- key: double_rattachement
  term: Double rattachement
  explanation:
    en: >-
      Putting a child on both parents’ health cover. Either parent can then use their own carte Vitale for the child.
    fr: >-
      L’inscription d’un enfant sur l’assurance maladie de ses deux parents. Chacun peut alors utiliser sa carte
      Vitale pour lui.
  example: Le double rattachement de votre enfant a été effectué.
  example_meaning:
    en: Your child is now on both parents’ cover.
    fr: Votre enfant est inscrit avec ses deux parents.

- key: medecin_traitant
  term: Médecin traitant
  explanation:
    en: The doctor you declare to health insurance and see first. Without one, most visits are refunded less.
    fr: >-
      Le médecin que vous déclarez à l’Assurance maladie et consultez en premier. Sans lui, la plupart des
      consultations sont moins remboursées.
  example: Vous n’avez pas déclaré de médecin traitant à ce jour.
  example_meaning:
    en: You haven’t registered a primary doctor yet.
    fr: Aucun médecin n’est encore enregistré pour vous.

- key: parcours_soins_coordonnes
  term: Parcours de soins coordonnés
  aliases: [parcours de soins]
  explanation:
    en: >-
      The rule that you see your médecin traitant before most specialists. Following it gives you the normal refund.
      Emergencies are exempt.
    fr: >-
      La règle qui consiste à voir votre médecin traitant avant la plupart des spécialistes. Elle donne le
      remboursement normal. Les urgences font exception.
  example: Cette consultation a été réalisée hors parcours de soins.
  example_meaning:
    en: You had no referral, so the refund is lower.
    fr: "Vous n’avez pas vu votre médecin traitant avant : le remboursement est réduit."

- key: feuille_soins
  term: Feuille de soins
  explanation:
    en: >-
      The paper claim form that a doctor gives you when no carte Vitale is used. Complete it, sign it and send it to
      your CPAM within 2 years.
    fr: >-
      Le formulaire remis par le médecin quand la carte Vitale n’est pas utilisée. Complétez-le, signez-le et
      envoyez-le à votre CPAM dans les 2 ans.
  example: Votre feuille de soins vous est retournée faute de signature.
  example_meaning:
    en: Your claim form is being sent back because it isn’t signed.
    fr: Signez la feuille, puis renvoyez-la.

- key: tiers_payant
  term: Tiers payant
  explanation:
    en: Your insurance pays the doctor or pharmacy directly, so you don’t pay that part up front.
    fr: Votre assurance paie directement le médecin ou la pharmacie. Vous n’avancez pas cette part.
  example: Ce cabinet pratique le tiers payant sur la part obligatoire.
  example_meaning:
    en: Here you pay only what public insurance doesn’t cover.
    fr: Ici, vous ne payez que ce que l’Assurance maladie ne couvre pas.

- key: base_remboursement
  term: Base de remboursement
  aliases: [tarif conventionnel, tarif de convention]
  explanation:
    en: The official price of a treatment. Your refund is a percentage of this price, not of what you paid.
    fr: >-
      Le prix officiel d’un soin. Votre remboursement est un pourcentage de ce prix, et non de ce que vous avez payé.
  example: Cet acte est pris en charge à 70 % de la base de remboursement.
  example_meaning:
    en: Insurance covers 70% of the official price.
    fr: L’Assurance maladie couvre 70 % du prix officiel.

- key: ticket_moderateur
  term: Ticket modérateur
  explanation:
    en: The share of the official price that public insurance leaves to you. A mutuelle usually pays it.
    fr: La part du prix officiel que l’Assurance maladie ne rembourse pas. Une mutuelle la paie en général.
  example: Le ticket modérateur reste à votre charge.
  example_meaning:
    en: You or your mutuelle must pay the remaining share.
    fr: Vous ou votre mutuelle payez la part restante.

- key: participation_forfaitaire
  term: Participation forfaitaire
  explanation:
    en: >-
      A small fixed sum that adults pay on most medical visits. It is taken off your refund, or claimed later. It is
      €2 as of October 2026.
    fr: >-
      Une petite somme fixe due par les adultes sur la plupart des consultations. Elle est retirée du remboursement ou
      réclamée plus tard. Elle est de 2 € (montant d’octobre 2026).
  example: Une participation forfaitaire a été déduite de votre remboursement.
  example_meaning:
    en: A small fixed sum was taken off your refund.
    fr: Une petite somme fixe a été retirée de votre remboursement.

- key: franchise_medicale
  term: Franchise médicale
  explanation:
    en: >-
      A small sum left for you to pay on medicines, paramedical care and medical transport. It is often taken off a
      later refund.
    fr: >-
      Une petite somme à votre charge sur les médicaments, les soins paramédicaux et les transports sanitaires. Elle
      est souvent retirée d’un remboursement suivant.
  example: Vous restez redevable de franchises médicales.
  example_meaning:
    en: You still owe some of these small charges.
    fr: Vous devez encore payer ces petites sommes.

- key: depassement_honoraires
  term: Dépassement d’honoraires
  explanation:
    en: What a doctor charges above the official price. Public insurance doesn’t refund it; some mutuelles do.
    fr: >-
      Ce qu’un médecin facture au-delà du prix officiel. L’Assurance maladie ne le rembourse pas ; certaines
      mutuelles, si.
  example: Ce praticien applique un dépassement d’honoraires.
  example_meaning:
    en: This doctor charges more than the official price.
    fr: Ce médecin demande plus que le prix officiel.

- key: secteur_1
  term: Secteur 1
  explanation:
    en: Doctors who charge the official price. They leave you the least to pay.
    fr: Les médecins qui appliquent le prix officiel. C’est chez eux qu’il vous reste le moins à payer.
  example: Ce médecin est conventionné en secteur 1.
  example_meaning:
    en: This doctor charges the official price.
    fr: Ce médecin applique le prix officiel.

- key: secteur_2
  term: Secteur 2
  explanation:
    en: Doctors who may charge more than the official price. Ask the fee when you book.
    fr: Les médecins qui peuvent dépasser le prix officiel. Demandez le tarif en prenant rendez-vous.
  example: Ce spécialiste exerce en secteur 2, à honoraires libres.
  example_meaning:
    en: This specialist sets their own fees.
    fr: Ce spécialiste fixe lui-même ses prix.

- key: medecin_non_conventionne
  term: Médecin non conventionné
  aliases: [secteur 3]
  explanation:
    en: >-
      A doctor who has no agreement with health insurance. The visit is barely refunded, and since 1 January 2027
      their prescriptions are not refunded.
    fr: >-
      Un médecin sans accord avec l’Assurance maladie. La consultation est très peu remboursée et, depuis le 1er
      janvier 2027, ses prescriptions ne le sont plus.
  example: Cette ordonnance émane d’un médecin non conventionné.
  example_meaning:
    en: This prescription comes from a doctor outside the public scheme.
    fr: Cette ordonnance vient d’un médecin sans accord avec l’Assurance maladie.

- key: mutuelle
  term: Mutuelle
  aliases: [complémentaire santé]
  explanation:
    en: >-
      Top-up health insurance that pays some or all of what public insurance leaves. Employees often have to join
      their employer’s plan.
    fr: >-
      Une assurance santé qui paie tout ou partie de ce que l’Assurance maladie ne rembourse pas. Les salariés doivent
      souvent prendre celle de l’employeur.
  example: Ce décompte a été transmis à votre mutuelle.
  example_meaning:
    en: Your top-up insurer has been sent this statement.
    fr: Votre mutuelle a reçu ce relevé pour payer sa part.

- key: complementaire_sante_solidaire
  term: Complémentaire santé solidaire
  aliases: [C2S, CMU-C]
  explanation:
    en: >-
      Public top-up health cover for people on a low income. It is free or low-cost, depending on your resources. You
      apply to your CPAM.
    fr: >-
      Une complémentaire santé publique pour les petits revenus. Elle est gratuite ou peu chère, selon vos ressources.
      Elle se demande à la CPAM.
  example: La Complémentaire santé solidaire vous est accordée sans participation financière.
  example_meaning:
    en: You get this top-up cover for free.
    fr: Vous obtenez cette complémentaire gratuitement.

- key: aide_medicale_etat
  term: Aide médicale de l’État
  aliases: [aide médicale d’État, AME]
  explanation:
    en: >-
      Health cover for foreigners who have no right to stay. It depends on how long you have lived in France and on
      your income.
    fr: >-
      Une couverture santé pour les étrangers sans droit au séjour. Elle dépend de votre durée de résidence en France
      et de vos ressources.
  example: Vous êtes admis au bénéfice de l’aide médicale de l’État.
  example_meaning:
    en: You have been granted state medical aid.
    fr: Votre demande d’aide médicale est acceptée.

- key: ceam
  term: Carte européenne d’assurance maladie
  aliases: [CEAM]
  explanation:
    en: >-
      The European Health Insurance Card (EHIC). It covers necessary care during a temporary stay in another European
      country. The country that insures you issues it.
    fr: >-
      Une carte qui couvre les soins nécessaires pendant un séjour temporaire dans un autre pays européen. Elle est
      délivrée par le pays qui vous assure.
  example: Votre CEAM doit couvrir toute l’année universitaire.
  example_meaning:
    en: Your European health card must last the whole academic year.
    fr: Votre carte doit rester valable jusqu’à la fin de l’année d’études.

- key: formulaire_s1
  term: Formulaire S1
  aliases: [document portable S1, document S1]
  explanation:
    en: >-
      A European form for people who live in France but stay insured by another country, such as pensioners and posted
      workers. It registers you with the CPAM.
    fr: >-
      Un formulaire européen pour les personnes qui vivent en France mais relèvent d’un autre pays, comme les
      retraités et les travailleurs détachés. Il sert à s’inscrire à la CPAM.
  example: Demandez le formulaire S1 à l’organisme qui verse votre pension.
  example_meaning:
    en: Ask the fund that pays your pension for an S1.
    fr: Demandez ce document à votre caisse de retraite étrangère.

- key: commission_recours_amiable
  term: Commission de recours amiable
  explanation:
    en: >-
      The panel at your CPAM or CAF that reviews a decision you contest. Write to it within 2 months of being
      notified. This normally comes before any court case.
    fr: >-
      La commission de votre CPAM ou de votre CAF qui réexamine une décision contestée. Écrivez-lui dans les 2 mois
      suivant la notification. Cette étape précède en principe le tribunal.
  example: Vous pouvez saisir la commission de recours amiable dans un délai de deux mois.
  example_meaning:
    en: You have two months to ask for a review.
    fr: Vous avez deux mois pour demander un nouvel examen.
