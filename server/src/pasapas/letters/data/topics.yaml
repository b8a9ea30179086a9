removal_order:
  - obligation ... quitter (sans delai )?(le territoire|la france)|oqtf|(obligee?|tenue?) (de|a) quitter (sans delai )?(le territoire|la france)
  - arrete (prefectoral )?(d'expulsion|de transfert|portant (transfert|expulsion|remise))|reconduite a la frontiere|devez quitter (le territoire|la france)
  - fait obligation ... \w{1,20} ... quitter (sans delai )?le territoire
overpayment:
  - trop-(percus?|verses?)|indus?|indument|(percue?|versee?|recue?|payee?|remboursee?|reglee?)s?( ... | )(a tort|en trop|deux fois)
  - (recu|percu) ... (alors que|au lieu de)|n'aviez (pas|plus) droit|droits? ... vous nous devez
  - n'etai(t|ent) pas due?s?|(verse|paye|rembourse)e?s? par erreur|notification de dette
  - recuperee? (par retenues?|sur vos)
refusal:
  - refus(e|ee|ees|es|ons)?|(de|dois|devons) (vous |la |le )?refuser|rejet(?! d(e|u) (votre )?(prelevement|cheque))|(demande|recours|reclamation|requete|candidature) ... rejetee?|rejet(te|er|ons)|defavorable|irrecevable
  - (ne|n') ?(\w{2,10} ){1,3}(pas )?(\w{2,10} ){0,3}(suite favorable|favorablement|faire droit|accorder|attribuer|accordee?|attribuee?|acceptee?|retenue|satisfaite|indemnisee?|beneficier|pretendre)
  - ne remplissez (pas|plus)|n'avez (pas|plus) droit|classee? sans suite|n'ouvre(nt)? pas droit|ne (\w{2,10} ){1,4}(prendre|prise?s?) en charge
sanction:
  - radiation|radiee?|suspension|suspendue?s?|suspend(ons|re)|suppression|supprimee?s?|sanction|(mettons|mis|mettre) fin|cessation d'inscription|cess(era|ons)
  - condamn*|deboute*|injonction de payer|contrainte|saisie-(attribution|administrative|vente)|redressement|proposition de rectification|mise en demeure
  - (prononc|appliqu|inflig|notifi)\w{1,5} ... penalite|penalite (financiere|administrative)|retrait de (votre|points?|\d)|invalidation|ne (vous )?ser(a|ont|ez) plus|fin (de (vos |votre )?(droits?|indemni*)|du versement)
  - ordonnance penale|notification d(e|'un|'une) (jugement|ordonnance)|signification d(e|'un|'une) (jugement|ordonnance|arret)
# The debt, fine or sanction is cancelled, or is in the reader's favour.
withdrawal:
  - remise totale|(dette|amende|contravention|indu|avis|forfait) ... (est|a ete) (donc |entierement |totalement )?(annulee?|effacee?|soldee?|classee?)
  - en votre faveur|(allons|va) vous rembourser|(?<!consignation )vous ser(a|ez) (donc )?(remboursee?|restituee?)
  - a votre profit|l'excedent
  - retabli(e|s|es|ssons)?(?= ?[.,]| a compter| depuis)(?<!seront retablis)(?<!sera retabli)|mainlevee|(recours|reclamation|contestation) ... (est|a ete) (acceptee?|admise?|accueillie?)
automatic_debit:
  - (sera|seront|serez) (donc |alors )?(automatiquement |directement )?(prelevee?|debitee?)s?|preleverons|(prelevee?|debitee?)s? automatiquement
  - (avez (choisi|opte pour)|etes (en|au)|avez adhere au) (le )?prelevement|mode de (paiement|reglement)\W{1,3}prelevement
  - (titulaire|beneficiez|disposez) d'un contrat de (prelevement|mensualisation)|prelevements? (\w{4,12} )?(aura lieu|auront lieu|interviendr(a|ont)|ser(a|ont) (effectue|presente|opere)s?)|etes mensualisee?|fera l'objet d'un prelevement
manual_payment:
  - impayee?s?|rejetee?|mise en demeure|(devez|merci de|veuillez|prions de|demandons de|invitons a) (le |la |nous )?(payer|regler|rembourser|verser|regulariser)
  - (payez|reglez|remboursez) (\d{1,5}|la somme|cette somme|ce montant|avant|sous)
parking_charge:
  - post-stationnement|fps
hypothesis:
  - en cas d(e|')|sous peine|passe ce|passee cette
  - si|s'il|sinon|pourr(a|ait|iez|ont|ons|ions|aient)|peu(t|vent) (\w{2,10} )?(entrainer|conduire|donner lieu|etre|faire l'objet)|expos(e|era|erait|ez|eriez|erez)
  - risque*|eviter|entrain(e|era|erait)|susceptible|toute? (absence|retard|fausse|somme|dossier)|eventuel*|serions|serons|passible|vaut|vaudra
  - envisag*|intention de|projet de|avant (radiation|sanction|suspension|poursuites)
  - en (payant|optant|choisissant|adherant)|(avec|grace a|optez pour) (le prelevement|la mensualisation|le paiement en ligne)|paiement (en ligne|par internet)
negation:
  - (pas|aucune?|ni|sans)( \w{1,10}| d'une?){0,3}|levee de (la|votre)|annul\w{1,5} (de )?(la |votre |l')?
hypothesis_suffix:
  - (\w{2,12} ){0,3}(pourr(a|ait|ont)|en cas d(e|')|si vous|eventuel*|est (levee|annulee|abrogee))
# A negative statement makes a decision adverse, unless the letter also has good or neutral news.
negative_statement:
  - (ne|n') ?(vous |nous |le |la |les |l')?(?!depass|exced|necessit|appelle|constitue|suspend|vaut|change|demand|hesitez|oubliez|tenez|communiquez|repondez|envoyez|donnez|cliquez)\w{1,14} (donc |toutefois |malheureusement )?(pas|plus|pu)|ne (peu(t|x|vent)|puis|pouvons|pouvez)
  - regret*|malheureusement|impossib*|insuffisant*|(?<!ne )depass(e|ent)|dimin(ue|ution)|reduite?|baisse|interromp*|maint(enons|iens)|dette|nous devez
  - (est|sont|a ete|ont ete|sera|seront|etes) (\w{2,12} ){0,2}(resilie|retire|annule|cloture|exclu|arrete|ajourne|revoque|retenu)e?s?|(resilier|retirer|ajourner|cloturer|mettre un terme a) votre
good_news:
  - accept(e|ee|ees|ons)|accord(e|ee|ees|ons)|attribuee?s?|attribution|favorable|plaisir|heureu(x|se)|bienvenue|(avez|aurez) droit|(etes|est) admise?|(est|etes|sont) a jour|remplissez les|ouverture de (vos )?droits?|droits? (est|sont) (ouvert|renouvele|maintenu|prolonge)s?|beneficiez d(e|'|u)
  - rien a (faire|payer)|aucune demarche|(non|pas) imposable|(attestation|releve|recapitulatif) (de|des|annuel|fiscale?)|avis (d'impot|de situation|de taxes?|d'echeance)|accus(e|ons) (de )?reception|bien (ete )?(recu|enregistre|pris)e?|est (complet|enregistree?|effective)
  - vous (sera|seront) (verse|rembourse|restitue)e?s?|en votre faveur|vous (recevrez|percevrez) \d{1,5}|titre d'information|conditions (generales|tarifaires)|evolu(e|ent|tion)
  - positive|verserons
  - vous (est|sont) (due|versee?)s?|toucherez
  - (est|a ete|avons) (bien )?prise? en compte|inchangee?s?|pas modifiee?s?
no_action:
  - rien a faire|aucune (demarche|action|formalite)(?! n'a )|pas de demarche|sans (aucune )?demarche|n'appelle (pas de|aucune) reponse|titre (purement )?informatif|simple information
  - ne (necessite|demande|requiert) (pas de|aucune) (reponse|demarche|action)|(pas besoin|inutile) de (nous )?repondre
demand:
  - (vous )?(devez|devrez)|(merci de|veuillez|prions de|demandons de|invitons a)(?! agreer| croire| recevoir| trouver| conserver| noter| votre)|convoquee?|rendez-vous (est|aura)|doi(t|vent) nous
  - (est|sont) (attendue?s?|a (retourner|renvoyer|fournir|transmettre))|rendez-vous (du|le)|vous presenter
condition:
  - a defaut|faute d(e|')|en l'absence|sans (reponse|nouvelle|reglement|paiement|regularisation|retour|ces|cette|ce)s?
decision_taken:
  - (a|ont|avez) ete|(ai|avons) (decide|du|procede)|je (procede|prononce|decide)|nous (procedons|suspendons|mettons)|(est|sont|etes) (donc|desormais)
payout:
  - vous (sera|seront) (\w{4,14} )?(verse|vire|rembourse|restitue|credite)e?s?|(creditee?|viree?|versee?)s? sur votre compte|virement sur votre compte|en votre faveur
  - vous (vers|rembours|restitu|retroced|recredit)(ons|erons)|allons vous (verser|rembourser)
  - (virement|remboursement) a votre profit|fera l'objet d'un (virement|remboursement)
  - (montant|total) (pris en charge|rembourse)
nothing_to_pay:
  - (plus )?rien a (payer|regler)|ne (nous )?devez (plus )?rien|(releve|recapitulatif) ... pas une facture|pas une demande de paiement|aucun (paiement|reglement) (n'est|ne vous)|(dette|compte) est (desormais |donc )?(soldee?|annulee|eteinte)
legal_notice:
  - toute (decision|somme)|(les|des) sommes ... peuvent|(recours|reclamation|contestation) (ne |n')(est pas suspensi*|dispense|suspend|a pas d'effet)|droits? d'(acces|opposition)|genere automatiquement|pas de signature|(en dessous de|inferieure?s a) \d{1,3}
  - sites?|nos agents|les cheques
