- key: numero_fiscal
  term: numéro fiscal
  aliases: [n° fiscal, identifiant fiscal, numéro d’identification fiscale]
  explanation:
    en: >-
      Your personal 13-digit number with the French tax office. It is on your tax notices, and you use it
      to sign in on impots.gouv.fr.
    fr: >-
      Votre numéro personnel à 13 chiffres auprès des impôts. Il figure sur vos avis et sert à vous connecter
      sur impots.gouv.fr.
  example: Merci de rappeler votre numéro fiscal dans toute correspondance.
  example_meaning:
    en: Please give your tax number whenever you write to us.
    fr: Indiquez ce numéro chaque fois que vous écrivez aux impôts.

- key: foyer_fiscal
  term: foyer fiscal
  explanation:
    en: >-
      The people on one tax return: you, your spouse or Pacs partner, and your dependants. Unmarried partners
      without a Pacs are two tax households.
    fr: >-
      Les personnes inscrites sur une même déclaration : vous, votre conjoint ou partenaire de Pacs et vos
      personnes à charge. Deux concubins forment deux foyers fiscaux.
  example: Déclarez les revenus de tous les membres du foyer fiscal.
  example_meaning:
    en: Declare the income of everyone on your return.
    fr: Indiquez les revenus de toutes les personnes de votre déclaration.

- key: domicile_fiscal
  term: domicile fiscal
  aliases: [résidence fiscale, résident fiscal]
  explanation:
    en: >-
      The country that treats you as a resident for tax. It is France if your home, main stay, main job or
      main investments are here, unless a treaty says otherwise.
    fr: >-
      Le pays où vous êtes résident pour l’impôt. C’est la France si votre foyer, votre séjour principal,
      votre activité ou vos principaux investissements y sont, sauf convention contraire.
  example: Votre domicile fiscal est situé en France depuis le 1er septembre.
  example_meaning:
    en: You have been a French tax resident since 1 September.
    fr: Depuis le 1er septembre, vous déclarez tous vos revenus en France.

- key: non_resident_fiscal
  term: non-résident fiscal
  explanation:
    en: Someone who is tax resident in another country. France taxes only their French income.
    fr: >-
      Une personne dont le domicile fiscal est dans un autre pays. La France n’impose que ses revenus français.
  example: >-
    En tant que non-résident fiscal, vous êtes imposé sur vos seuls revenus de source française.
  example_meaning:
    en: As a non-resident, you are taxed only on your French income.
    fr: "Vous vivez à l’étranger : seuls vos revenus français sont imposés ici."

- key: impot_revenu
  term: impôt sur le revenu
  explanation:
    en: >-
      The yearly tax on your household’s income. Most of it is paid month by month, then adjusted after your
      return.
    fr: >-
      L’impôt annuel sur les revenus de votre foyer. Il est surtout payé mois par mois, puis ajusté après
      votre déclaration.
  example: Vous n’êtes pas imposable à l’impôt sur le revenu.
  example_meaning:
    en: You have no income tax to pay.
    fr: Vous n’avez pas d’impôt à payer sur vos revenus.

- key: declaration_revenus
  term: déclaration de revenus
  aliases: [déclaration des revenus, déclaration d’impôt]
  explanation:
    en: >-
      The tax return you file each spring for the year before. It is required even if you had no income.
    fr: >-
      Le formulaire à remplir chaque printemps pour l’année précédente. Il est obligatoire même sans revenus.
  example: Nous n’avons pas reçu votre déclaration de revenus.
  example_meaning:
    en: We have not received your tax return.
    fr: Les impôts attendent toujours votre déclaration.

- key: declaration_preremplie
  term: déclaration préremplie
  aliases: [déclaration pré-remplie]
  explanation:
    en: >-
      A return that already shows the income reported by French employers and banks. You still check it and
      add what is missing, such as income from abroad.
    fr: >-
      Une déclaration qui indique déjà les revenus transmis par les employeurs et banques en France. Vous
      devez la vérifier et ajouter ce qui manque, comme les revenus étrangers.
  example: Vérifiez et, au besoin, rectifiez votre déclaration préremplie.
  example_meaning:
    en: Check your pre-filled return and correct it if needed.
    fr: Relisez les montants déjà inscrits et corrigez ceux qui sont faux.

- key: declaration_automatique
  term: déclaration automatique
  explanation:
    en: >-
      A pre-filled return that counts as filed if you change nothing. If anything is wrong or missing, you
      must file in the usual way.
    fr: >-
      Une déclaration préremplie considérée comme déposée si vous ne changez rien. Si un élément est faux
      ou manque, vous devez déclarer normalement.
  example: Vous êtes éligible à la déclaration automatique.
  example_meaning:
    en: If the details shown are right and complete, you have nothing to send.
    fr: Si les informations sont exactes et complètes, vous n’avez rien à envoyer.

- key: declaration_rectificative
  term: déclaration rectificative
  explanation:
    en: A corrected return that replaces one you already filed.
    fr: Une déclaration corrigée qui remplace celle déjà déposée.
  example: Votre déclaration rectificative donnera lieu à un nouvel avis.
  example_meaning:
    en: You will get a new tax notice after your corrected return.
    fr: Après votre correction, vous recevrez un nouvel avis d’impôt.

- key: declarant
  term: déclarant
  explanation:
    en: >-
      A person who files a return. If you file alone you are déclarant 1. On a joint return, the other partner
      is déclarant 2 and has their own column.
    fr: >-
      La personne qui remplit la déclaration. Seul, vous êtes le déclarant 1. Dans une déclaration commune,
      l’autre membre du couple est le déclarant 2 et a sa propre colonne.
  example: Portez ce montant dans la colonne du déclarant 2.
  example_meaning:
    en: Write this amount in the second partner’s column.
    fr: Écrivez ce montant dans la colonne du second membre du couple.

- key: contribuable
  term: contribuable
  explanation:
    en: A taxpayer. The tax office uses the word even for people who owe nothing.
    fr: >-
      Une personne soumise à l’impôt. Les impôts emploient ce mot même si vous n’avez rien à payer.
  example: Le contribuable doit conserver ses justificatifs.
  example_meaning:
    en: You must keep your supporting documents.
    fr: Vous devez garder vos justificatifs.

- key: avis_impot
  term: avis d’impôt
  aliases: [avis d’imposition]
  explanation:
    en: >-
      The statement that shows how your tax was worked out and what is left to pay or refund. The income tax
      notice comes in summer and is widely used as proof of income.
    fr: >-
      Le document qui détaille le calcul de votre impôt et ce qui reste à payer ou à rembourser. L’avis d’impôt
      sur le revenu arrive en été et sert souvent de preuve de revenus.
  example: Joignez votre dernier avis d’impôt.
  example_meaning:
    en: Attach your latest tax notice.
    fr: Ajoutez le dernier avis reçu des impôts.

- key: avis_non_imposition
  term: avis de non-imposition
  explanation:
    en: >-
      A tax notice showing that you owe no income tax. You get it only by filing a return, and some benefits
      require it.
    fr: >-
      Un avis indiquant que vous n’avez pas d’impôt sur le revenu à payer. Il faut déclarer pour l’obtenir,
      et certaines aides l’exigent.
  example: À défaut, fournissez votre avis de non-imposition.
  example_meaning:
    en: Otherwise, provide the notice showing that you owe no tax.
    fr: Sinon, donnez l’avis qui montre que vous ne payez pas d’impôt.

- key: avis_situation_declarative
  term: avis de situation déclarative
  aliases: [ASDIR]
  explanation:
    en: >-
      A summary you can download as soon as you file online. It proves your income until the tax notice arrives.
    fr: >-
      Un récapitulatif disponible dès la fin de la déclaration en ligne. Il prouve vos revenus en attendant
      l’avis d’impôt.
  example: L’avis de situation déclarative est accepté comme justificatif de ressources.
  example_meaning:
    en: We accept the filing summary as proof of income.
    fr: Ce récapitulatif suffit pour prouver vos revenus.

- key: revenu_fiscal_reference
  term: revenu fiscal de référence
  aliases: [RFR]
  explanation:
    en: >-
      A figure on your tax notice that sums up your household’s income, including some tax-free income. Many
      benefits and reduced prices depend on it.
    fr: >-
      Un montant de votre avis d’impôt qui résume les revenus de votre foyer, y compris certains revenus exonérés.
      Beaucoup d’aides et de tarifs réduits en dépendent.
  example: Cette aide est attribuée selon votre revenu fiscal de référence.
  example_meaning:
    en: This aid depends on the reference income on your tax notice.
    fr: Votre droit à cette aide dépend de ce montant, indiqué sur votre avis.

- key: net_imposable
  term: net imposable
  aliases: [net fiscal]
  explanation:
    en: >-
      The part of your pay that counts for income tax. It is on your payslip, and differs from both your gross
      pay and the amount paid into your bank.
    fr: >-
      La part de votre salaire retenue pour l’impôt. Elle figure sur votre bulletin de paie et diffère du
      salaire brut comme de la somme versée sur votre compte.
  example: Reportez le cumul net imposable de votre bulletin de décembre.
  example_meaning:
    en: Copy the year’s taxable total from your December payslip.
    fr: Recopiez le total imposable de l’année, indiqué sur la fiche de paie de décembre.

- key: prelevement_source
  term: prélèvement à la source
  aliases: [retenue à la source]
  explanation:
    en: >-
      Income tax taken from your pay or pension before you receive it. It is an advance on the year’s tax,
      so you still file a return.
    fr: >-
      L’impôt retiré de votre salaire ou de votre pension avant le versement. C’est une avance sur l’impôt
      de l’année : la déclaration reste obligatoire.
  example: Le prélèvement à la source déjà versé est déduit de votre impôt.
  example_meaning:
    en: The tax already withheld is taken off your bill.
    fr: Ce qui a déjà été retenu sur vos revenus vient en moins.

- key: taux_neutre
  term: taux neutre
  aliases: [taux non personnalisé, taux par défaut]
  explanation:
    en: >-
      The withholding rate used when your employer has no personal rate for you. It depends only on your monthly
      pay and ignores your family.
    fr: >-
      Le taux de prélèvement appliqué quand l’employeur n’a pas votre taux personnalisé. Il dépend seulement
      du salaire mensuel et ignore votre famille.
  example: En l’absence de taux transmis, le taux neutre s’applique.
  example_meaning:
    en: As no rate was sent, the default rate is used.
    fr: L’employeur n’a pas reçu votre taux et utilise le taux standard.

- key: taux_personnalise
  term: taux personnalisé
  explanation:
    en: >-
      The withholding rate the tax office works out from your income and family. It is updated each September.
    fr: >-
      Le taux de prélèvement calculé par les impôts selon vos revenus et votre famille. Il est mis à jour
      chaque année en septembre.
  example: Votre taux personnalisé sera transmis à votre employeur.
  example_meaning:
    en: Your personal rate will be sent to your employer.
    fr: Les impôts enverront eux-mêmes votre taux à votre employeur.

- key: taux_individualise
  term: taux individualisé
  explanation:
    en: >-
      A separate withholding rate for each partner in a married or Pacs couple. It applies by default and
      does not change the couple’s total tax.
    fr: >-
      Un taux de prélèvement propre à chaque membre d’un couple marié ou pacsé. Il s’applique par défaut et
      ne change pas l’impôt total du couple.
  example: Sauf option contraire, le taux individualisé est appliqué.
  example_meaning:
    en: Each of you gets your own rate unless you choose otherwise.
    fr: Chacun a son taux, sauf si vous demandez un taux commun.

- key: acompte_contemporain
  term: acompte contemporain
  aliases: [acompte de prélèvement à la source]
  explanation:
    en: >-
      Income tax debited from your bank account each month or quarter. It covers income that no employer withholds
      tax on, such as rent, freelance or foreign income.
    fr: >-
      L’impôt prélevé sur votre compte chaque mois ou trimestre. Il concerne les revenus sans retenue par
      un employeur, comme les loyers et les revenus indépendants ou étrangers.
  example: Un acompte contemporain sera prélevé chaque mois sur votre compte.
  example_meaning:
    en: A tax instalment will be debited from your account each month.
    fr: Une avance d’impôt sera retirée de votre compte tous les mois.

- key: solde_impot
  term: solde d’impôt
  aliases: [solde de l’impôt, complément d’impôt]
  explanation:
    en: >-
      What you still owe when the year’s tax is more than what was withheld. It is debited from September.
    fr: >-
      Ce qui reste à payer quand l’impôt de l’année dépasse les sommes déjà prélevées. Il est prélevé à partir
      de septembre.
  example: Le solde d’impôt sera prélevé selon l’échéancier ci-dessous.
  example_meaning:
    en: The remaining tax will be debited on the dates below.
    fr: Le reste à payer sera retiré de votre compte aux dates indiquées.

- key: part_fiscale
  term: part fiscale
  aliases: [nombre de parts, part de quotient familial, demi-part]
  explanation:
    en: >-
      A unit that adjusts tax to the size of your household. A single person has one, a married or Pacs couple
      two, and children add more.
    fr: >-
      Une unité qui adapte l’impôt à la taille du foyer. Une personne seule a une part, un couple marié ou
      pacsé deux, et les enfants en ajoutent.
  example: Votre impôt est calculé sur la base de 2,5 parts fiscales.
  example_meaning:
    en: Your tax uses 2.5 shares, as for a couple with one child.
    fr: Le calcul retient 2,5 parts, comme pour un couple avec un enfant.

- key: quotient_familial
  term: quotient familial
  explanation:
    en: >-
      For tax, your taxable income divided by your number of shares. The CAF and town halls use the same name
      for their own figure, which sets prices such as school meals.
    fr: >-
      Pour l’impôt, votre revenu imposable divisé par votre nombre de parts. La CAF et les mairies donnent
      ce nom à leur propre calcul, qui fixe par exemple le prix de la cantine.
  example: Le barème s’applique à votre quotient familial.
  example_meaning:
    en: The tax scale is applied to your income per share.
    fr: L’impôt est d’abord calculé sur votre revenu par part.

- key: rattachement_fiscal
  term: rattachement fiscal
  aliases: [rattachement au foyer fiscal]
  explanation:
    en: >-
      Keeping an adult child on a parent’s tax return. The parent declares the child’s income, and the child
      files no return.
    fr: >-
      Le maintien d’un enfant majeur sur la déclaration d’un parent. Le parent déclare ses revenus, et l’enfant
      ne fait pas de déclaration.
  example: Conservez la demande de rattachement fiscal signée par votre enfant.
  example_meaning:
    en: Keep your child’s signed request to be on your return.
    fr: Gardez la lettre où votre enfant demande à figurer sur votre déclaration.

- key: bareme_progressif
  term: barème progressif
  aliases: [barème de l’impôt, tranche d’imposition]
  explanation:
    en: >-
      The scale of income tax rates. Income is split into bands, and each rate applies only to the part inside
      its band.
    fr: >-
      L’échelle des taux de l’impôt. Le revenu est découpé en tranches, et chaque taux ne s’applique qu’à
      la part située dans sa tranche.
  example: Ces revenus sont soumis au barème progressif.
  example_meaning:
    en: This income is taxed on the normal scale.
    fr: Ces revenus sont imposés par tranches, avec vos autres revenus.

- key: taux_marginal
  term: taux marginal
  aliases: [TMI]
  explanation:
    en: The rate on the highest band of your income. It is not the rate on all of it.
    fr: >-
      Le taux appliqué à la tranche la plus haute de vos revenus. Il ne s’applique pas à leur totalité.
  example: Votre taux marginal d’imposition figure sur votre avis.
  example_meaning:
    en: Your top tax rate is shown on your notice.
    fr: Votre avis indique le taux de votre dernière tranche.

- key: abattement
  term: abattement
  explanation:
    en: >-
      An amount or percentage taken off an income before tax or a benefit is worked out. The office usually
      applies it for you.
    fr: >-
      Une somme ou un pourcentage retiré d’un revenu avant le calcul de l’impôt ou d’une aide. L’administration
      l’applique en général pour vous.
  example: Indiquez le montant brut, sans déduire aucun abattement.
  example_meaning:
    en: Write the full amount, with no allowance taken off.
    fr: Écrivez le montant total, sans rien retirer.

- key: exoneration
  term: exonération
  explanation:
    en: "An exemption: you do not pay a tax or charge. Some exempt income must still be declared."
    fr: >-
      Une dispense : vous ne payez pas un impôt ou une somme. Certains revenus exonérés doivent quand même
      être déclarés.
  example: Vous bénéficiez d’une exonération pour l’année en cours.
  example_meaning:
    en: You are exempt this year.
    fr: Vous n’avez pas à payer cette année.

- key: frais_reels
  term: frais réels
  explanation:
    en: >-
      Your actual work expenses, such as travel and meals. You can deduct them instead of the automatic 10%
      if you keep proof.
    fr: >-
      Vos dépenses professionnelles exactes, comme les trajets et les repas. Vous pouvez les déduire à la
      place des 10 % automatiques, avec des justificatifs.
  example: Veuillez justifier les frais réels portés sur votre déclaration.
  example_meaning:
    en: Please send proof of the work expenses you claimed.
    fr: Envoyez les preuves des dépenses professionnelles déclarées.

- key: credit_impot
  term: crédit d’impôt
  explanation:
    en: >-
      An amount taken off your tax. For costs such as childcare, any excess is paid to you. A credit for foreign
      income only offsets French tax and is not refunded.
    fr: >-
      Une somme retirée de votre impôt. Pour des dépenses comme la garde d’enfants, l’excédent vous est versé.
      Un crédit lié à des revenus étrangers compense seulement l’impôt français, sans remboursement.
  example: Ces dépenses ouvrent droit à un crédit d’impôt.
  example_meaning:
    en: These costs entitle you to a tax credit.
    fr: Une partie de ces dépenses sera déduite de votre impôt ou remboursée.

- key: reduction_impot
  term: réduction d’impôt
  explanation:
    en: >-
      An amount taken off your tax, for example for gifts to charity. It can bring your tax down to zero,
      but any excess is not paid to you.
    fr: >-
      Une somme retirée de votre impôt, par exemple pour des dons. Elle peut le ramener à zéro, mais l’excédent
      ne vous est pas versé.
  example: Votre don ouvre droit à une réduction d’impôt.
  example_meaning:
    en: Your gift lowers your tax.
    fr: Votre don fait baisser votre impôt.

- key: convention_fiscale
  term: convention fiscale
  explanation:
    en: >-
      A treaty between France and another country. For each type of income, it says which country may tax
      it and how double tax is avoided.
    fr: >-
      Un accord entre la France et un autre pays. Pour chaque type de revenu, il dit quel pays peut l’imposer
      et comment éviter de payer deux fois.
  example: Ces revenus sont imposables en France, sous réserve de la convention fiscale.
  example_meaning:
    en: France taxes this income unless the treaty says otherwise.
    fr: La France impose ces revenus, sauf si l’accord avec l’autre pays dit le contraire.

- key: double_imposition
  term: double imposition
  explanation:
    en: >-
      Being taxed on the same income by two countries. Treaties prevent it with a credit or an exemption,
      provided you use the right boxes.
    fr: >-
      Le fait d’être imposé par deux pays sur le même revenu. Les conventions l’évitent par un crédit ou une
      exonération, à condition de remplir les bonnes cases.
  example: La double imposition est éliminée par un crédit d’impôt.
  example_meaning:
    en: A tax credit keeps you from paying twice.
    fr: Un crédit d’impôt vous évite de payer deux fois.

- key: taux_effectif
  term: taux effectif d’imposition
  aliases: [règle du taux effectif, calcul du taux effectif]
  explanation:
    en: >-
      A method in some treaties. France does not tax your foreign income, but counts it to set the rate on
      your other income.
    fr: >-
      Une méthode prévue par certaines conventions. La France n’impose pas vos revenus étrangers, mais les
      compte pour fixer le taux de vos autres revenus.
  example: Ces revenus exonérés sont retenus pour le calcul du taux effectif.
  example_meaning:
    en: This income is not taxed, but it counts towards your rate.
    fr: Ces revenus ne sont pas imposés, mais ils influencent votre taux.

- key: revenus_source_etrangere
  term: revenus de source étrangère
  explanation:
    en: >-
      Income that arises outside France: pay for work abroad, a foreign pension, or rent and investments abroad.
      French tax residents declare it.
    fr: >-
      Les revenus qui naissent hors de France : salaire d’un travail à l’étranger, pension étrangère, loyers
      ou placements à l’étranger. Les résidents fiscaux les déclarent.
  example: Vos revenus de source étrangère doivent figurer sur le formulaire 2047.
  example_meaning:
    en: Your foreign income must appear on form 2047.
    fr: Indiquez sur le formulaire 2047 ce que vous recevez de l’étranger.

- key: compte_etranger
  term: compte à l’étranger
  aliases: [compte ouvert à l’étranger, compte détenu à l’étranger]
  explanation:
    en: >-
      An account held outside France, including an online bank account whose IBAN does not start with FR.
      You declare it every year on form 3916.
    fr: >-
      Un compte tenu hors de France, y compris dans une banque en ligne dont l’IBAN ne commence pas par FR.
      Il se déclare chaque année sur le formulaire 3916.
  example: Vous détenez un compte à l’étranger qui n’a pas été déclaré.
  example_meaning:
    en: You hold an account abroad that was not declared.
    fr: Un de vos comptes hors de France manque dans votre déclaration.

- key: actifs_numeriques
  term: actifs numériques
  aliases: [cryptoactifs, crypto-actifs]
  explanation:
    en: >-
      The official name for cryptocurrencies and similar tokens. An account on a platform outside France is
      declared every year.
    fr: >-
      Le nom officiel des cryptomonnaies et jetons similaires. Un compte sur une plateforme hors de France
      se déclare chaque année.
  example: Déclarez vos comptes d’actifs numériques ouverts à l’étranger.
  example_meaning:
    en: Declare your crypto accounts held abroad.
    fr: Signalez vos comptes de cryptomonnaies sur des plateformes étrangères.

- key: assurance_vie
  term: assurance-vie
  explanation:
    en: >-
      A life insurance policy, often used in France as a savings plan. A policy with an insurer abroad is
      declared on form 3916.
    fr: >-
      Un contrat d’assurance souvent utilisé comme épargne. Un contrat souscrit auprès d’un assureur étranger
      se déclare sur le formulaire 3916.
  example: Avez-vous souscrit un contrat d’assurance-vie hors de France ?
  example_meaning:
    en: Have you taken out life insurance outside France?
    fr: Avez-vous ce type de contrat chez un assureur étranger ?

- key: regime_impatries
  term: régime des impatriés
  aliases: [salarié impatrié]
  explanation:
    en: >-
      A temporary tax break for some employees recruited or sent from abroad to work in France. You must not
      have been a French tax resident in the five calendar years before starting.
    fr: >-
      Un avantage fiscal temporaire pour certains salariés recrutés ou envoyés de l’étranger pour travailler
      en France. Il ne faut pas avoir été résident fiscal pendant les cinq années civiles précédant la prise
      de poste.
  example: Votre prime est exonérée au titre du régime des impatriés.
  example_meaning:
    en: Your bonus is tax-free under the scheme for incoming employees.
    fr: Votre prime n’est pas imposée, car vous avez été recruté à l’étranger.

- key: revenus_capitaux_mobiliers
  term: revenus de capitaux mobiliers
  aliases: [revenus des capitaux mobiliers, RCM]
  explanation:
    en: Income from savings and investments, mainly interest and dividends.
    fr: Les revenus de l’épargne et des placements, surtout les intérêts et les dividendes.
  example: Vos revenus de capitaux mobiliers sont à porter au cadre 2.
  example_meaning:
    en: Your investment income goes in section 2.
    fr: Vos intérêts et dividendes s’inscrivent dans la partie 2.

- key: prelevement_forfaitaire_unique
  term: prélèvement forfaitaire unique
  aliases: [PFU]
  explanation:
    en: >-
      The flat tax applied by default to most investment income. You can choose the normal scale instead,
      with box 2OP.
    fr: >-
      L’impôt à taux fixe appliqué par défaut à la plupart des revenus de placements. Vous pouvez choisir
      le barème à la place, avec la case 2OP.
  example: Ces intérêts sont soumis au prélèvement forfaitaire unique.
  example_meaning:
    en: This interest is taxed at the flat rate.
    fr: Ces intérêts sont imposés à taux fixe.

- key: revenus_fonciers
  term: revenus fonciers
  explanation:
    en: >-
      Income from letting unfurnished property. Furnished lettings are declared in another category.
    fr: >-
      Les revenus de la location de biens non meublés. Les locations meublées se déclarent dans une autre
      catégorie.
  example: Les loyers perçus sont imposables en tant que revenus fonciers.
  example_meaning:
    en: The rent you received is taxed as property income.
    fr: Les loyers reçus se déclarent dans cette catégorie.

- key: prelevements_sociaux
  term: prélèvements sociaux
  aliases: [contributions sociales, CSG, CRDS]
  explanation:
    en: >-
      Levies that fund social protection, mainly CSG and CRDS. They come on top of income tax and can be due
      even if you pay none.
    fr: >-
      Des prélèvements qui financent la protection sociale, surtout la CSG et la CRDS. Ils s’ajoutent à l’impôt
      sur le revenu et peuvent être dus même si vous n’êtes pas imposable.
  example: Ces revenus sont également soumis aux prélèvements sociaux.
  example_meaning:
    en: Social levies are also due on this income.
    fr: En plus de l’impôt, vous payez la CSG et d’autres contributions sur ces revenus.

- key: dgfip
  term: Direction générale des Finances publiques
  aliases: [DGFiP, administration fiscale, Trésor public]
  explanation:
    en: >-
      The national tax authority. It also collects other public bills, such as fines and hospital charges.
      Its website is impots.gouv.fr.
    fr: >-
      L’administration des impôts. Elle encaisse aussi d’autres sommes publiques, comme les amendes et les
      frais d’hôpital. Son site est impots.gouv.fr.
  example: Vous autorisez la DGFiP à débiter votre compte.
  example_meaning:
    en: You allow the tax authority to debit your account.
    fr: Vous acceptez que les impôts prélèvent sur votre compte.

- key: service_impots_particuliers
  term: service des impôts des particuliers
  aliases: [SIP, centre des finances publiques, centre des impôts]
  explanation:
    en: >-
      Your local tax office, which depends on your address. Its contact details are on your tax notice and
      on impots.gouv.fr.
    fr: >-
      Votre service des impôts local, qui dépend de votre adresse. Ses coordonnées figurent sur votre avis
      et sur impots.gouv.fr.
  example: Adressez-vous au service des impôts des particuliers de votre domicile.
  example_meaning:
    en: Contact the tax office for your address.
    fr: Contactez les impôts du lieu où vous habitez.

- key: espace_finances_publiques
  term: espace Finances publiques
  aliases: [espace particulier]
  explanation:
    en: >-
      Your personal account on impots.gouv.fr, formerly called espace particulier. You use it to file, pay,
      get your notices and write to the tax office.
    fr: >-
      Votre compte personnel sur impots.gouv.fr, autrefois appelé espace particulier. Il sert à déclarer,
      payer, obtenir vos avis et écrire aux impôts.
  example: Votre avis est disponible dans votre espace Finances publiques.
  example_meaning:
    en: Your notice is ready in your online tax account.
    fr: Vous pouvez télécharger votre avis sur impots.gouv.fr.

- key: numero_acces_en_ligne
  term: numéro d’accès en ligne
  explanation:
    en: >-
      A number printed on the return or letter that the tax office sends you. It is used with your tax number
      to create your online account.
    fr: >-
      Un numéro imprimé sur la déclaration ou le courrier envoyé par les impôts. Il sert, avec le numéro fiscal,
      à créer votre espace en ligne.
  example: Saisissez votre numéro d’accès en ligne.
  example_meaning:
    en: Enter your online access number.
    fr: Tapez le numéro d’accès imprimé sur votre déclaration.

- key: messagerie_securisee
  term: messagerie sécurisée
  explanation:
    en: >-
      The private mailbox inside an online account, such as on impots.gouv.fr. Use it to write to the office
      and send documents.
    fr: >-
      La boîte de messages privée d’un compte en ligne, par exemple sur impots.gouv.fr. Elle sert à écrire
      au service et à envoyer des documents.
  example: Vous pouvez nous répondre par votre messagerie sécurisée.
  example_meaning:
    en: You can reply through the messages in your online account.
    fr: Vous pouvez répondre depuis votre compte en ligne.

- key: mise_en_recouvrement
  term: mise en recouvrement
  explanation:
    en: >-
      The official date on which a tax is put up for collection. It is printed on your notice. Deadlines for
      paying and for claims are counted from it.
    fr: >-
      La date officielle à laquelle un impôt vous est réclamé. Elle figure sur l’avis. Les délais de paiement
      et de réclamation se comptent à partir d’elle.
  example: Le délai court à compter de la date de mise en recouvrement.
  example_meaning:
    en: The time limit starts from the collection date on your notice.
    fr: Le délai part de cette date, et non du jour où vous recevez l’avis.

- key: majoration_retard
  term: majoration de retard
  aliases: [majoration pour retard de paiement, pénalité de retard]
  explanation:
    en: >-
      A surcharge for filing or paying late. For income tax it starts at 10% of the tax. You can ask for it
      to be cancelled.
    fr: >-
      Un supplément pour une déclaration ou un paiement tardif. Pour l’impôt sur le revenu, il est d’au moins
      10 %. Vous pouvez en demander la remise.
  example: À défaut de paiement, une majoration de retard sera appliquée.
  example_meaning:
    en: If you do not pay, a late surcharge will be added.
    fr: Si vous ne payez pas à temps, la somme augmentera.

- key: interets_retard
  term: intérêts de retard
  explanation:
    en: >-
      Interest added for each month that a sum is late. For income declared late it is 0.20% a month, as of
      June 2026.
    fr: >-
      Des intérêts ajoutés pour chaque mois de retard. Pour des revenus déclarés en retard, ils sont de 0,20
      % par mois (taux de juin 2026).
  example: Les droits sont assortis d’intérêts de retard.
  example_meaning:
    en: Late interest is added to the tax.
    fr: Des intérêts s’ajoutent à l’impôt dû.

- key: lettre_relance
  term: lettre de relance
  explanation:
    en: >-
      A reminder that a payment or a return is overdue. Answer it quickly, as firmer steps can follow.
    fr: >-
      Un rappel indiquant qu’un paiement ou une déclaration est en retard. Répondez vite : des mesures plus
      fermes peuvent suivre.
  example: Cette lettre de relance fait suite à un avis resté impayé.
  example_meaning:
    en: This reminder concerns a bill that is still unpaid.
    fr: Ce rappel concerne une somme que vous n’avez pas encore payée.

- key: reclamation_contentieuse
  term: réclamation contentieuse
  aliases: [réclamation fiscale]
  explanation:
    en: >-
      A formal request to correct a tax that you think is wrong. It comes before any court case, and does
      not by itself pause payment.
    fr: >-
      Une demande officielle de correction d’un impôt que vous estimez faux. Elle précède tout recours au
      tribunal et ne suspend pas à elle seule le paiement.
  example: Votre réclamation contentieuse a fait l’objet d’une admission partielle.
  example_meaning:
    en: Your claim was accepted in part.
    fr: Les impôts vous donnent raison sur une partie seulement.

- key: degrevement
  term: dégrèvement
  explanation:
    en: >-
      The cancelling of part or all of a tax, often after a claim. If you already paid, you are refunded.
    fr: >-
      L’annulation de tout ou partie d’un impôt, souvent après une réclamation. Si vous avez déjà payé, vous
      êtes remboursé.
  example: Un dégrèvement a été prononcé en votre faveur.
  example_meaning:
    en: Your tax has been reduced or cancelled.
    fr: Votre impôt a été réduit ou annulé.

- key: sursis_paiement
  term: sursis de paiement
  explanation:
    en: >-
      The right to put off paying a disputed tax until your claim is decided. You must ask for it, and 10%
      is added if you lose.
    fr: >-
      Le report du paiement d’un impôt contesté jusqu’à la décision sur votre réclamation. Il faut le demander,
      et 10 % s’ajoutent en cas de rejet.
  example: Votre réclamation est assortie d’une demande de sursis de paiement.
  example_meaning:
    en: Your claim includes a request to defer payment.
    fr: Vous demandez à ne pas payer avant la réponse.

- key: delai_paiement
  term: délai de paiement
  explanation:
    en: >-
      Time allowed for paying. If you are in difficulty, the office may grant more and set a schedule of instalments,
      called an échéancier.
    fr: >-
      Le temps accordé pour payer. En cas de difficultés, le service peut en accorder plus et fixer un calendrier
      de versements, appelé échéancier.
  example: Un délai de paiement vous est accordé à titre exceptionnel.
  example_meaning:
    en: As an exception, you are given more time to pay.
    fr: Pour cette fois, vous avez plus de temps pour payer.

- key: remise_gracieuse
  term: remise gracieuse
  explanation:
    en: >-
      The cancelling of part or all of a tax or penalty because you cannot pay it. You can ask, but the office
      is free to refuse.
    fr: >-
      L’annulation de tout ou partie d’un impôt ou d’une pénalité que vous ne pouvez pas payer. Vous pouvez
      la demander, mais le service est libre de refuser.
  example: Votre demande de remise gracieuse ne suspend pas le recouvrement.
  example_meaning:
    en: Asking for a write-off does not stop collection.
    fr: Vous devez toujours payer pendant l’examen de votre demande.

- key: conciliateur_fiscal
  term: conciliateur fiscal
  explanation:
    en: >-
      An official in each département who takes a second look after the tax office refuses a request. Writing
      to them does not extend the time limit for going to court.
    fr: >-
      Un responsable, dans chaque département, qui réexamine une demande refusée par les impôts. Le saisir
      ne prolonge pas le délai pour aller au tribunal.
  example: En cas de désaccord, vous pouvez saisir le conciliateur fiscal départemental.
  example_meaning:
    en: If you disagree, you can ask the tax conciliator to review it.
    fr: Si vous n’êtes pas d’accord, vous pouvez demander un second examen.

- key: satd
  term: saisie administrative à tiers détenteur
  aliases: [SATD, avis à tiers détenteur]
  explanation:
    en: >-
      An order that makes your bank or employer pay a public debt out of your money. You have 2 months to
      contest it. Call the office on the notice at once.
    fr: >-
      Un ordre qui oblige votre banque ou votre employeur à payer une dette publique avec votre argent. Vous
      avez 2 mois pour le contester. Appelez tout de suite le service indiqué sur l’avis.
  example: Une saisie administrative à tiers détenteur a été notifiée à votre banque.
  example_meaning:
    en: Your bank has been ordered to pay your debt from your account.
    fr: Votre banque doit prendre sur votre compte la somme que vous devez.

- key: proposition_rectification
  term: proposition de rectification
  explanation:
    en: >-
      A letter saying that the tax office plans to change your tax after a check. It gives a time limit for
      your reply: note it and get advice quickly.
    fr: >-
      Un courrier annonçant que les impôts veulent modifier votre impôt après un contrôle. Il fixe un délai
      de réponse : notez-le et demandez vite conseil.
  example: Vous pouvez présenter vos observations sur cette proposition de rectification.
  example_meaning:
    en: You can reply to this proposed adjustment.
    fr: Vous pouvez expliquer pourquoi vous n’êtes pas d’accord.

- key: taxe_fonciere
  term: taxe foncière
  explanation:
    en: A yearly local tax on property. It is due from whoever owns the property on 1 January.
    fr: >-
      Un impôt local annuel sur les biens immobiliers. Il est dû par la personne propriétaire au 1er janvier.
  example: Votre avis de taxe foncière est disponible.
  example_meaning:
    en: Your property tax bill is ready.
    fr: Vous pouvez consulter l’impôt à payer comme propriétaire.

- key: taxe_habitation
  term: taxe d’habitation
  aliases: [THRS]
  explanation:
    en: >-
      A yearly local tax on second homes, whether you own or rent them. It no longer applies to a main home.
    fr: >-
      Un impôt local annuel sur les résidences secondaires, que vous soyez propriétaire ou locataire. Il ne
      s’applique plus à la résidence principale.
  example: Ce logement est assujetti à la taxe d’habitation sur les résidences secondaires.
  example_meaning:
    en: This home is taxed as a second home.
    fr: >-
      Vous payez cette taxe, car ce logement n’est pas enregistré comme votre résidence principale.

- key: residence_principale
  term: résidence principale
  aliases: [habitation principale]
  explanation:
    en: The home where you actually live most of the time. You can have only one.
    fr: Le logement où vous vivez réellement la plupart du temps. Vous ne pouvez en avoir qu’un.
  example: Le logement doit constituer votre résidence principale.
  example_meaning:
    en: The home must be your main home.
    fr: Vous devez habiter ce logement de façon habituelle.

- key: residence_secondaire
  term: résidence secondaire
  explanation:
    en: A furnished home that you can use at any time but that is not your main home.
    fr: >-
      Un logement meublé dont vous pouvez disposer à tout moment, mais qui n’est pas votre résidence principale.
  example: Ce bien est déclaré comme résidence secondaire.
  example_meaning:
    en: This property is recorded as a second home.
    fr: Pour les impôts, vous n’habitez pas ce logement à titre principal.

- key: declaration_occupation
  term: déclaration d’occupation
  explanation:
    en: >-
      An owner’s statement to the tax office of who lives in each home they own. It is due before 1 July for
      a new property or after a change.
    fr: >-
      La déclaration par laquelle un propriétaire indique aux impôts qui habite chacun de ses logements. Elle
      se fait avant le 1er juillet, pour un nouveau bien ou après un changement.
  example: Aucune déclaration d’occupation n’a été déposée pour ce local.
  example_meaning:
    en: We have not been told who lives in this property.
    fr: Vous n’avez pas encore indiqué qui habite ce logement.

- key: valeur_locative_cadastrale
  term: valeur locative cadastrale
  aliases: [valeur locative]
  explanation:
    en: >-
      The tax office’s estimate of the yearly rent a property could earn. Local taxes are worked out from
      it, not from any real rent.
    fr: >-
      L’estimation par les impôts du loyer annuel qu’un bien pourrait rapporter. Les impôts locaux se calculent
      sur elle, et non sur le loyer réel.
  example: La taxe est établie d’après la valeur locative cadastrale du bien.
  example_meaning:
    en: The tax is based on the property’s official rental value.
    fr: La taxe dépend du loyer théorique du logement.
