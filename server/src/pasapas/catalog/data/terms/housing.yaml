- key: caf
  term: CAF
  aliases: [caisse d’allocations familiales]
  explanation:
    en: >-
      The local public office that pays housing aid and family benefits. You deal with it mostly through your
      account on caf.fr.
    fr: >-
      L’organisme public local qui verse les aides au logement et les prestations familiales. Presque tout
      se fait depuis votre compte sur caf.fr.
  example: Signalez tout changement de situation à votre CAF.
  example_meaning:
    en: Tell your CAF about any change in your situation.
    fr: Prévenez la CAF si votre adresse, votre famille ou votre travail change.

- key: apl
  term: aide personnalisée au logement
  aliases: [APL]
  explanation:
    en: >-
      Monthly help with rent for a home under an agreement with the State. It usually goes to the landlord,
      who takes it off your rent. People often say “APL” for any housing aid.
    fr: >-
      Une aide mensuelle au loyer pour un logement conventionné. Elle est en général versée au bailleur, qui
      la déduit du loyer. On dit souvent « APL » pour toutes les aides au logement.
  example: Votre APL sera versée directement à votre bailleur.
  example_meaning:
    en: Your housing aid will be paid straight to your landlord.
    fr: Le propriétaire reçoit l’aide, et vous payez seulement le reste du loyer.

- key: als
  term: allocation de logement sociale
  aliases: [ALS]
  explanation:
    en: >-
      The housing aid for tenants who qualify for neither APL nor ALF. One claim covers all three, and the
      CAF picks the one that fits.
    fr: >-
      L’aide au logement des locataires qui n’ont droit ni à l’APL ni à l’ALF. Une seule demande vaut pour
      les trois : la CAF choisit celle qui convient.
  example: Vous avez droit à l’allocation de logement sociale à compter de mars.
  example_meaning:
    en: You are entitled to ALS housing aid from March.
    fr: Votre aide au loyer commence avec le mois de mars.

- key: alf
  term: allocation de logement familiale
  aliases: [ALF]
  explanation:
    en: >-
      The housing aid given because of your family situation, such as having a dependent child. It cannot
      be combined with APL or ALS.
    fr: >-
      L’aide au logement accordée selon votre situation familiale, par exemple si vous avez un enfant à charge.
      Elle ne se cumule ni avec l’APL ni avec l’ALS.
  example: Votre allocation de logement familiale a été recalculée.
  example_meaning:
    en: Your family housing aid has been recalculated.
    fr: Le montant de votre aide au loyer a été revu.

- key: attestation_loyer
  term: attestation de loyer
  explanation:
    en: >-
      A CAF form (Cerfa 10842) on which your landlord confirms your rent and describes the home. The landlord
      fills it in and signs it.
    fr: >-
      Un formulaire de la CAF (Cerfa 10842) où votre propriétaire confirme le loyer et décrit le logement.
      C’est lui qui le remplit et le signe.
  example: Merci de nous retourner l’attestation de loyer complétée par votre bailleur.
  example_meaning:
    en: Please send back the rent certificate filled in by your landlord.
    fr: Faites remplir ce formulaire par votre propriétaire, puis envoyez-le.

- key: bail
  term: bail d’habitation
  aliases: [bail, contrat de location]
  explanation:
    en: >-
      The lease: your written contract with the landlord. It sets the rent, the charges, the deposit and how
      long the tenancy lasts.
    fr: >-
      Le contrat écrit entre vous et le propriétaire. Il fixe le loyer, les charges, le dépôt de garantie
      et la durée de la location.
  example: Le bail prend effet le 1er février.
  example_meaning:
    en: The lease starts on 1 February.
    fr: Vous êtes locataire et devez le loyer à partir du 1er février.

- key: bail_mobilite
  term: bail mobilité
  explanation:
    en: >-
      A furnished lease of 1 to 10 months for people on a course, an internship or a temporary work posting.
      It cannot run past 10 months, and no deposit is allowed.
    fr: >-
      Un bail meublé de 1 à 10 mois pour des études, un stage ou une mission temporaire. Il ne peut pas dépasser
      10 mois, et le dépôt de garantie est interdit.
  example: Le logement est loué en bail mobilité pour six mois.
  example_meaning:
    en: The home is let on a six-month mobility lease.
    fr: La location se termine d’elle-même au bout de six mois.

- key: bailleur
  term: bailleur
  explanation:
    en: "The landlord: the person or organisation that lets the home to you."
    fr: "Le propriétaire : la personne ou l’organisme qui vous loue le logement."
  example: Ce document doit être signé par votre bailleur.
  example_meaning:
    en: This document must be signed by your landlord.
    fr: C’est votre propriétaire qui doit signer, pas vous.

- key: charges_locatives
  term: charges locatives
  aliases: [charges récupérables, provision pour charges]
  explanation:
    en: >-
      What you pay the landlord on top of the rent, for things like water or the lift. It is either an advance,
      adjusted once a year, or a flat rate.
    fr: >-
      Ce que vous payez au propriétaire en plus du loyer, par exemple pour l’eau ou l’ascenseur. C’est soit
      une avance, ajustée chaque année, soit un forfait.
  example: Les charges locatives font l’objet d’une régularisation annuelle.
  example_meaning:
    en: Your charges are adjusted once a year to match the real costs.
    fr: Une fois par an, vous payez un complément ou êtes remboursé, selon les dépenses réelles.

- key: quittance_loyer
  term: quittance de loyer
  aliases: [quittances de loyer]
  explanation:
    en: >-
      A receipt showing that you paid a month’s rent and charges in full. Your landlord must give it free
      of charge when you ask.
    fr: >-
      Un document qui prouve que vous avez payé tout le loyer et les charges du mois. Le propriétaire doit
      le donner gratuitement si vous le demandez.
  example: Joignez vos trois dernières quittances de loyer.
  example_meaning:
    en: Attach your last three rent receipts.
    fr: Envoyez les reçus de loyer des trois derniers mois.

- key: depot_garantie
  term: dépôt de garantie
  explanation:
    en: >-
      The deposit, paid when you sign the lease and returned after you leave, less any proven damage or debt.
      It is at most 1 month’s rent without charges, or 2 months if furnished.
    fr: >-
      La somme versée à la signature du bail et rendue après votre départ, moins les dégâts ou dettes justifiés.
      Au plus 1 mois de loyer hors charges, ou 2 mois en meublé.
  example: Le dépôt de garantie est payable à la signature du bail.
  example_meaning:
    en: The deposit is due when the lease is signed.
    fr: Vous versez cette somme le jour où vous signez, pas avant.

- key: caution_locative
  term: caution locative
  aliases: [caution solidaire]
  explanation:
    en: >-
      A guarantor: a person or organisation that promises in writing to pay your rent debts if you do not.
      People also say “caution” for the deposit, which is a different thing.
    fr: >-
      Le garant : une personne ou un organisme qui s’engage par écrit à payer vos dettes de loyer à votre
      place. On dit aussi « caution » pour le dépôt de garantie, qui est autre chose.
  example: Le bailleur demande une caution locative.
  example_meaning:
    en: The landlord asks for a guarantor.
    fr: Le propriétaire veut que quelqu’un s’engage à payer si vous ne payez pas.

- key: visale
  term: garantie Visale
  aliases: [Visale]
  explanation:
    en: >-
      A free guarantor service from Action Logement, mainly for people under 30 and some employees. Apply
      before you sign the lease. If it pays rent for you, you must pay it back.
    fr: >-
      Un garant gratuit proposé par Action Logement, surtout aux moins de 30 ans et à certains salariés. À
      demander avant de signer le bail. S’il paie un loyer pour vous, vous le remboursez.
  example: La garantie Visale est acceptée.
  example_meaning:
    en: The landlord accepts Visale as your guarantor.
    fr: Visale peut remplacer un proche comme garant.

- key: avance_loca_pass
  term: avance Loca-Pass
  aliases: [Loca-Pass]
  explanation:
    en: >-
      An interest-free loan from Action Logement to pay your deposit, for private-sector employees and some
      students and young people. Apply within 2 months of moving in.
    fr: >-
      Un prêt sans intérêts d’Action Logement pour payer le dépôt de garantie, pour les salariés du privé
      et certains étudiants et jeunes. À demander dans les 2 mois après l’entrée.
  example: Votre demande d’avance Loca-Pass est acceptée.
  example_meaning:
    en: Your request for a deposit loan is approved.
    fr: L’argent du dépôt de garantie vous est prêté, et vous le rembourserez chaque mois.

- key: dossierfacile
  term: DossierFacile
  explanation:
    en: >-
      The State’s free website for rental applications. It checks your documents and gives you one link to
      send to landlords.
    fr: >-
      Le site gratuit de l’État pour le dossier de location. Il vérifie vos documents et vous donne un lien
      unique à envoyer aux propriétaires.
  example: Merci de nous transmettre votre lien DossierFacile.
  example_meaning:
    en: Please send us your DossierFacile link.
    fr: Envoyez le lien de votre dossier plutôt que des pièces jointes.

- key: etat_lieux
  term: état des lieux
  explanation:
    en: >-
      A written record of the home’s condition, made with the landlord when you get the keys and again when
      you leave. The two are compared to decide how much deposit you get back.
    fr: >-
      La description écrite du logement, faite avec le propriétaire à la remise des clés, puis au départ.
      On compare les deux pour savoir quelle part du dépôt de garantie vous est rendue.
  example: L’état des lieux d’entrée aura lieu à la remise des clés.
  example_meaning:
    en: The move-in inspection will take place when you get the keys.
    fr: Le jour des clés, vous notez ensemble l’état de chaque pièce.

- key: assurance_habitation
  term: assurance habitation
  explanation:
    en: >-
      Home insurance. A tenant must at least insure the home against fire, water damage and explosion (risques
      locatifs). That minimum does not cover your own belongings.
    fr: >-
      Un locataire doit au moins assurer le logement contre l’incendie, le dégât des eaux et l’explosion (risques
      locatifs). Ce minimum ne couvre pas vos propres affaires.
  example: Veuillez fournir votre attestation d’assurance habitation.
  example_meaning:
    en: Please provide your home insurance certificate.
    fr: Envoyez le document de votre assureur qui prouve que le logement est assuré.

- key: preavis
  term: préavis
  aliases: [délai de préavis]
  explanation:
    en: >-
      The notice period before a contract ends. A tenant gives 1 month for a furnished home. Unfurnished,
      it is 3 months, or 1 in some cases such as a zone tendue.
    fr: >-
      Le délai entre l’annonce de votre départ et la fin du contrat. Pour un locataire : 1 mois en meublé.
      En logement vide, 3 mois, ou 1 mois dans certains cas comme en zone tendue.
  example: Votre préavis prendra fin le 30 avril.
  example_meaning:
    en: Your notice period will end on 30 April.
    fr: Votre contrat continue jusqu’au 30 avril.

- key: zone_tendue
  term: zone tendue
  explanation:
    en: >-
      An area officially listed as short of homes. There, a tenant can leave an unfurnished home with 1
      month’s notice, by giving that reason in the notice letter and attaching proof.
    fr: >-
      Une zone officiellement classée en manque de logements. Un locataire peut y quitter un logement vide
      avec 1 mois de préavis, en donnant ce motif dans sa lettre de congé, avec un justificatif.
  example: Le logement étant situé en zone tendue, le préavis est d’un mois.
  example_meaning:
    en: As the home is in a high-demand area, the notice period is one month.
    fr: Dans cette ville, vous pouvez partir un mois après avoir prévenu le propriétaire.

- key: colocation
  term: colocation
  explanation:
    en: >-
      A flatshare: several tenants rent one home. For housing aid, each must be named on the lease and claims
      separately for their own share of the rent.
    fr: >-
      Plusieurs locataires louent le même logement. Pour l’aide au logement, chacun doit figurer sur le bail
      et fait sa propre demande, pour sa part de loyer.
  example: En cas de colocation, indiquez votre part du loyer.
  example_meaning:
    en: If you share the home, give your share of the rent.
    fr: Écrivez seulement ce que vous payez vous-même.

- key: sous_location
  term: sous-location
  explanation:
    en: >-
      A sublet: you rent from a tenant instead of the owner. Housing aid is possible only in some cases, and
      only if the sublet is declared to the owner.
    fr: >-
      La personne qui vous loue le logement en est elle-même locataire. L’aide au logement n’est possible
      que dans certains cas, et si la sous-location est déclarée au propriétaire.
  example: Toute sous-location est interdite sans l’accord écrit du bailleur.
  example_meaning:
    en: Subletting is forbidden without the landlord’s written consent.
    fr: Il faut l’accord écrit du propriétaire pour louer le logement à quelqu’un d’autre.

- key: logement_meuble
  term: logement meublé
  explanation:
    en: >-
      A furnished home. By law it has at least a set list of items, including bedding, a hob, a fridge, a
      table and dishes. The usual lease is 1 year, or 9 months for a student.
    fr: >-
      Un logement qui contient au moins une liste d’équipements fixée par la loi : literie, plaques, réfrigérateur,
      table, vaisselle… Le bail habituel dure 1 an, ou 9 mois pour un étudiant.
  example: Un inventaire est annexé au bail du logement meublé.
  example_meaning:
    en: An inventory is attached to the furnished lease.
    fr: La liste des meubles fournis est jointe au contrat.

- key: logement_conventionne
  term: logement conventionné
  explanation:
    en: >-
      A home whose landlord has signed an agreement with the State, as most social housing has. It is the
      kind of home that qualifies for APL. Your landlord can tell you if yours is one.
    fr: >-
      Un logement dont le bailleur a signé une convention avec l’État, comme la plupart des HLM. C’est ce
      type de logement qui ouvre droit à l’APL. Votre propriétaire peut vous le dire.
  example: S’agit-il d’un logement conventionné ?
  example_meaning:
    en: Is the home under an agreement with the State?
    fr: Votre propriétaire a-t-il signé un accord avec l’État pour ce logement ?

- key: logement_decent
  term: logement décent
  aliases: [critères de décence]
  explanation:
    en: >-
      A home that meets the legal minimum for size, safety and equipment, such as heating and drinking water.
      It is a condition for housing aid.
    fr: >-
      Un logement qui respecte le minimum légal de surface, de sécurité et d’équipement, comme le chauffage
      et l’eau potable. C’est une condition de l’aide au logement.
  example: Le bailleur est tenu de fournir un logement décent.
  example_meaning:
    en: The landlord must provide a home that is fit to live in.
    fr: Le propriétaire doit louer un logement sûr et correctement équipé.

- key: hlm
  term: HLM
  aliases: [habitation à loyer modéré, logement social]
  explanation:
    en: "Social housing: homes with a low rent, kept for households under an income limit."
    fr: >-
      Un logement social : un logement à loyer réduit, réservé aux foyers dont les revenus ne dépassent pas
      un plafond.
  example: Votre demande de logement social a été enregistrée.
  example_meaning:
    en: Your social housing application has been recorded.
    fr: Votre demande est reçue, mais aucun logement ne vous est encore attribué.

- key: election_domicile
  term: élection de domicile
  explanation:
    en: >-
      An official postal address for someone with no stable home. Its certificate serves as proof of address,
      for example at a bank.
    fr: >-
      Une adresse officielle pour une personne sans domicile stable. L’attestation sert de justificatif de
      domicile, par exemple à la banque.
  example: Joignez votre attestation d’élection de domicile.
  example_meaning:
    en: Attach the certificate for your official postal address.
    fr: Envoyez le document de l’organisme qui reçoit votre courrier.
