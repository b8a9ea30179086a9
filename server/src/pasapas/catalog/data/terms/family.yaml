- key: allocataire
  term: allocataire
  explanation:
    en: >-
      The person in whose name a household’s CAF file is held. You become one when the CAF registers your
      first claim.
    fr: >-
      La personne au nom de qui le dossier CAF du foyer est ouvert. Vous le devenez quand la CAF enregistre
      votre première demande.
  example: Êtes-vous déjà allocataire ?
  example_meaning:
    en: Do you already have a CAF file?
    fr: Avez-vous déjà un dossier à la CAF ?

- key: numero_allocataire
  term: numéro d’allocataire
  aliases: [numéro allocataire, n° d’allocataire, n° allocataire]
  explanation:
    en: The number of your CAF file, printed on its letters. It is not your social security number.
    fr: >-
      Le numéro de votre dossier CAF, imprimé sur ses courriers. Ce n’est pas votre numéro de sécurité
      sociale.
  example: Rappelez votre numéro d’allocataire dans toute correspondance.
  example_meaning:
    en: Quote your CAF number whenever you write.
    fr: Écrivez votre numéro CAF sur chaque courrier.

- key: trop_percu
  term: trop-perçu
  aliases: [indu]
  explanation:
    en: >-
      Money that an office paid you by mistake and wants back. The CAF can take it from later payments. If
      you disagree or cannot pay, answer within the time limit on the letter.
    fr: >-
      Une somme qu’un organisme vous a versée à tort et vous réclame. La CAF peut la retenir sur les versements
      suivants. Si vous contestez ou ne pouvez pas payer, répondez dans le délai indiqué.
  example: Vous êtes redevable d’un trop-perçu de 240 €.
  example_meaning:
    en: You owe €240 that was overpaid to you.
    fr: Vous avez reçu 240 € en trop, et on vous demande de les rendre.

- key: remise_dette
  term: remise de dette
  explanation:
    en: >-
      The cancelling of all or part of a debt to the CAF because you cannot afford to repay it. Asking for
      one is not disputing the debt: if the amount is wrong, dispute it instead.
    fr: >-
      L’annulation de tout ou partie d’une dette envers la CAF parce que vous ne pouvez pas la payer. La demander
      n’est pas contester : si le montant est faux, contestez-le.
  example: Une remise de dette partielle vous est accordée.
  example_meaning:
    en: Part of your debt is cancelled.
    fr: Vous ne devez plus rembourser qu’une partie de la somme.

- key: allocations_familiales
  term: allocations familiales
  explanation:
    en: >-
      A monthly payment for families with at least 2 dependent children under 20. The amount depends on income
      and on the children’s number and ages. Rules differ overseas.
    fr: >-
      Une somme versée chaque mois aux familles d’au moins 2 enfants à charge de moins de 20 ans. Le montant
      dépend des revenus, du nombre d’enfants et de leur âge. Les règles diffèrent outre-mer.
  example: Vos allocations familiales de février seront versées début mars.
  example_meaning:
    en: February’s family allowance will be paid in early March.
    fr: L’argent d’un mois arrive au début du mois suivant.

- key: prestations_familiales
  term: prestations familiales
  explanation:
    en: >-
      The general name for the benefits paid to families, such as family allowance or the back-to-school payment.
      You must live in France on a settled basis.
    fr: >-
      Le nom général des aides versées aux familles, comme les allocations familiales ou l’allocation de rentrée
      scolaire. Il faut vivre en France de façon stable.
  example: Vos droits aux prestations familiales sont en cours d’examen.
  example_meaning:
    en: Your entitlement to family benefits is being examined.
    fr: La CAF vérifie quelles aides votre famille peut recevoir.

- key: enfant_charge
  term: enfant à charge
  aliases: [enfants à charge]
  explanation:
    en: >-
      A dependent child. For the CAF, a child you house, feed and raise in France, generally until age 20.
      The tax office has its own, different rules.
    fr: >-
      Pour la CAF, un enfant que vous logez, nourrissez et élevez en France, en général jusqu’à 20 ans. Les
      impôts ont leurs propres règles, différentes.
  example: Indiquez le nombre d’enfants à charge.
  example_meaning:
    en: Give the number of dependent children.
    fr: Écrivez combien d’enfants vous élevez et faites vivre.

- key: declaration_ressources
  term: déclaration de ressources
  explanation:
    en: >-
      The statement of your income that the CAF asks for when it cannot get the figures from the tax office,
      as often happens to newcomers. It does not replace your tax return.
    fr: >-
      La déclaration de vos revenus que la CAF demande quand elle ne les obtient pas des impôts, ce qui est
      fréquent à l’arrivée en France. Elle ne remplace pas la déclaration d’impôt.
  example: Nous n’avons pas reçu votre déclaration de ressources.
  example_meaning:
    en: We have not received your income statement.
    fr: La CAF attend le montant de vos revenus pour calculer vos aides.

- key: changement_situation
  term: changement de situation
  explanation:
    en: >-
      Any change that can affect your benefits: a move, a birth, a new partner, a separation or a job. Tell
      the CAF straight away, even if you have told another office.
    fr: >-
      Tout ce qui peut modifier vos aides : déménagement, naissance, vie en couple, séparation, emploi. Prévenez
      la CAF tout de suite, même si un autre organisme le sait déjà.
  example: Tout changement de situation doit être déclaré sans délai.
  example_meaning:
    en: Any change in your situation must be reported at once.
    fr: Prévenez dès que quelque chose change, sans attendre un courrier.

- key: concubinage
  term: concubinage
  aliases: [vie maritale, union libre]
  explanation:
    en: >-
      Living as a couple without a marriage or a Pacs. The CAF treats you as a couple and counts both incomes.
    fr: >-
      La vie en couple sans mariage ni Pacs. La CAF vous considère comme un couple et compte les revenus des
      deux.
  example: Vivez-vous en concubinage ?
  example_meaning:
    en: Do you live with a partner without a marriage or a Pacs?
    fr: Vivez-vous en couple sans être marié ni pacsé ?

- key: ecole_maternelle
  term: école maternelle
  explanation:
    en: Nursery school, for children aged 3 to 6. Education is compulsory from age 3.
    fr: L’école des enfants de 3 à 6 ans. L’instruction est obligatoire dès 3 ans.
  example: Votre enfant est affecté à l’école maternelle du quartier.
  example_meaning:
    en: Your child has a place at the local nursery school.
    fr: Votre enfant ira à la maternelle proche de chez vous.

- key: ecole_elementaire
  term: école élémentaire
  explanation:
    en: Primary school, from age 6. Its five years are called CP, CE1, CE2, CM1 and CM2.
    fr: L’école à partir de 6 ans. Ses cinq années s’appellent CP, CE1, CE2, CM1 et CM2.
  example: L’inscription à l’école élémentaire se fait en mairie.
  example_meaning:
    en: You register for primary school at the town hall.
    fr: Allez d’abord à la mairie, avant d’aller à l’école.

- key: college
  term: collège
  explanation:
    en: >-
      Lower secondary school, from about 11 to 15. Its years count down from sixième to troisième. It is not
      a university.
    fr: >-
      L’établissement après l’école élémentaire, de 11 à 15 ans environ. Les classes vont de la sixième à
      la troisième.
  example: Votre enfant est affecté au collège en classe de cinquième.
  example_meaning:
    en: Your child has a place in the second year of lower secondary school.
    fr: Votre enfant entre en deuxième année de collège.

- key: lycee
  term: lycée
  explanation:
    en: >-
      Upper secondary school, from about 15 to 18. It can be general, technological or vocational, and leads
      to the baccalauréat.
    fr: >-
      L’établissement après le collège, de 15 à 18 ans environ. Il peut être général, technologique ou professionnel,
      et prépare au baccalauréat.
  example: Contactez le lycée pour finaliser l’inscription.
  example_meaning:
    en: Contact the upper secondary school to complete the enrolment.
    fr: La place est attribuée, mais il reste à remplir le dossier du lycée.

- key: casnav
  term: Casnav
  explanation:
    en: >-
      The education service for children who have just arrived and speak another language. It has your teenager’s
      level assessed so that a school can be assigned.
    fr: >-
      Le service de l’Éducation nationale pour les enfants qui viennent d’arriver et parlent une autre langue.
      Il fait évaluer le niveau de votre adolescent avant son affectation.
  example: Votre enfant est convoqué au Casnav pour une évaluation.
  example_meaning:
    en: Your child has an assessment appointment at the Casnav.
    fr: Votre enfant passe des tests pour trouver la classe qui lui convient.

- key: upe2a
  term: UPE2A
  aliases: [unité pédagogique pour élèves allophones arrivants]
  explanation:
    en: >-
      Intensive French lessons at school for children who have just arrived. Your child also spends time in
      an ordinary class, and usually joins it fully after about a year.
    fr: >-
      Des cours intensifs de français, à l’école, pour les enfants qui viennent d’arriver. L’enfant va aussi
      en classe ordinaire, et la rejoint en général entièrement après un an.
  example: L’élève bénéficiera d’un accompagnement en UPE2A.
  example_meaning:
    en: The pupil will get support in the newcomers’ French unit.
    fr: Votre enfant aura des cours de français adaptés.

- key: dsden
  term: DSDEN
  aliases: [direction des services départementaux de l’Éducation nationale]
  explanation:
    en: >-
      The State’s education office in your département. Contact it if you have trouble getting a school place.
    fr: >-
      Le service de l’Éducation nationale dans votre département. Contactez-le si vous avez du mal à inscrire
      votre enfant.
  example: La décision d’affectation vous sera adressée par la DSDEN.
  example_meaning:
    en: The local education office will send you the placement decision.
    fr: Ce service vous écrira pour vous dire dans quel établissement ira votre enfant.

- key: assurance_scolaire
  term: assurance scolaire
  explanation:
    en: >-
      Insurance for harm that your child causes or suffers at school. It is optional for lessons, but can
      be required for the canteen and after-school activities.
    fr: >-
      Une assurance pour les dommages que votre enfant cause ou subit à l’école. Facultative pour les cours,
      elle peut être exigée pour la cantine et les activités après la classe.
  example: Une attestation d’assurance scolaire est demandée pour la cantine.
  example_meaning:
    en: A school insurance certificate is needed for the canteen.
    fr: Pour que votre enfant déjeune à l’école, prouvez qu’il est assuré.
