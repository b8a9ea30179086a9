# What a letter is about. A cue counts only where statements.yaml finds it stated as a fact.

# The reader must leave France.
removal_order:
  - obligation ... quitter (sans delai )?(le territoire|la france)
  - oqtf
  - (obligee?|tenue?) (de|a) quitter (sans delai )?(le territoire|la france)
  - arrete (prefectoral )?d'expulsion
  - arrete (prefectoral )?de transfert
  - arrete (prefectoral )?portant (transfert|expulsion|remise)
  - reconduite a la frontiere
  - devez quitter (le territoire|la france)
  - fait obligation ... <word> ... quitter (sans delai )?le territoire

# The reader was paid too much.
overpayment:
  - trop-(percus?|verses?)
  - indus?
  - indument
  - (percu|verse|recu|paye|rembourse|regle)e?s?( ... | )(a tort|en trop|deux fois)
  - (recu|percu) ... (alors que|au lieu de)
  - n'aviez (pas|plus) droit
  - droits? ... vous nous devez
  - n'etai(t|ent) pas due?s?
  - (verse|paye|rembourse)e?s? par erreur
  - notification de dette
  - recuperee? (par retenues?|sur vos)

# A request is refused.
refusal:
  - refus(e|ee|ees|es|ons)?
  - rejet<not_before (de|du) (votre )?(prelevement|cheque)>
  - (demande|recours|reclamation|requete|candidature) ... rejetee?
  - rejet(te|er|ons)
  - defavorable
  - irrecevable
  - <ne>(<word> ){1,6}(suite favorable|favorablement|faire droit|beneficier|pretendre)
  - <ne>(<word> ){1,6}(accorder|attribuer|accordee?|attribuee?|acceptee?|retenue|satisfaite|indemnisee?)
  - ne remplissez (pas|plus)
  - n'avez (pas|plus) droit
  - classee? sans suite
  - n'ouvre(nt)? pas droit
  - ne (<word> ){1,4}(prendre|prise?s?) en charge
  - (de|a|dois|devons) (vous |la |le )?refuser
  - conditions? ... (ne sont|n'est) (pas|plus) (reuni|rempli)e?s?
  - (ne pouvons|ne peux|ne puis) (donc |malheureusement )?(pas |plus )?(vous )?(verser|delivrer|rembourser|indemniser)
  - (ne pouvons|ne peux|ne puis) (donc |malheureusement )?(pas |plus )?(accepter|donner suite|ouvrir|proceder)
  - (pas|plus) (eligible|recevable)
  - (avons|ai) le regret

# A right is withdrawn, or a penalty or judgment is issued.
sanction:
  - radiation
  - radiee?
  - suspension
  - suspendue?s?
  - suspend(ons|re)
  - suppression
  - supprimee?s?
  - sanction
  - (mettons|mis|mettre) fin
  - cessation d'inscription
  - cess(era|ons)
  - condamn*
  - deboute*
  - injonction de payer
  - contrainte
  - saisie-(attribution|administrative|vente)
  - redressement
  - proposition de rectification
  - mise en demeure
  - (prononc|appliqu|inflig|notifi)* ... penalite
  - penalite (financiere|administrative)
  - retrait de (votre|points?|\d)
  - invalidation
  - ne (vous )?ser(a|ont|ez) plus
  - fin (de (vos |votre )?(droits?|indemni*)|du versement)
  - ordonnance penale
  - notification d(e|'un|'une) (jugement|ordonnance)
  - signification d(e|'un|'une) (jugement|ordonnance|arret)
  - (droits?|versement|allocation|indemnisation) ... (prend|prennent|a pris) fin

# The debt, fine or sanction is cancelled, or is in the reader's favour.
withdrawal:
  - remise totale
  - (dette|amende|contravention|indu|avis|forfait) ... (est|a ete) (donc |entierement |totalement )?(annulee?|effacee?|soldee?|classee?)
  - en votre faveur
  - (allons|va) vous rembourser
  - <not_after consignation>vous ser(a|ez) (donc )?(remboursee?|restituee?)
  - a votre profit
  - l'excedent
  - <not_after sera|seront>retabli(e|s|es|ssons)?(?= ?[.,]| a compter| depuis)
  - mainlevee
  - (recours|reclamation|contestation) ... (est|a ete) (acceptee?|admise?|accueillie?)
  - class(er|e|ement) ... sans suite ... (amende|contravention)
  - aucun point ne (vous )?sera retire
  - <credited_to_bill>
  - trop-<word> ... vous <will_be> <paid_out>

# The sender will take the money.
automatic_debit:
  - <not_after ne>(sera|seront|serez) (donc |alors )?(automatiquement |directement )?(prelevee?|debitee?)s?
  - preleverons
  - (prelevee?|debitee?)s? automatiquement
  - avez (choisi|opte pour) (le )?prelevement
  - etes (en|au) (le )?prelevement
  - avez adhere au (le )?prelevement
  - mode de (paiement|reglement)\W{1,3}prelevement
  - (titulaire|beneficiez|disposez) d'un contrat de (prelevement|mensualisation)
  - prelevements? (<long_word> )?aura lieu
  - prelevements? (<long_word> )?auront lieu
  - prelevements? (<long_word> )?interviendr(a|ont)
  - prelevements? (<long_word> )?ser(a|ont) (effectue|presente|opere)s?
  - etes mensualisee?
  - fera l'objet d'un prelevement
  - (reglee?|payee?) par prelevement
  - (montant|total|somme) prelevee? (le|a partir du)
  - prelevement (automatique )?(prevu |effectue )?(le|a partir du) <number>

# The reader must pay, although a direct debit is mentioned.
manual_payment:
  - impayee?s?
  - rejetee?
  - mise en demeure
  - (devez|merci de|veuillez|prions de|demandons de|invitons a) (le |la |nous )?(payer|regler|rembourser|verser|regulariser)
  - (payez|reglez|remboursez) <number>
  - (payez|reglez|remboursez) la somme
  - (payez|reglez|remboursez) cette somme
  - (payez|reglez|remboursez) ce montant
  - (payez|reglez|remboursez) avant
  - (payez|reglez|remboursez) sous
  - prelevement ... (refuse|revenu|echoue)
  - (echec|rejet) (du|de votre) prelevement

# A town's charge for unpaid parking, which is not a fine.
parking_charge:
  - post-stationnement
  - fps

# A negative statement makes a decision adverse, unless the letter also has good or neutral news.
negative_statement:
  - <ne>(vous |nous |le |la |les |l')?<not_before <neutral_verb>><word> (donc |toutefois )?(pas|plus|pu)
  - ne (peu(t|x|vent)|puis|pouvons|pouvez)
  - regret*
  - malheureusement
  - impossib*
  - insuffisant*
  - <not_after ne>depass(e|ent)
  - dimin(ue|ution)
  - reduite?
  - baisse
  - interromp*
  - maint(enons|iens)
  - dette
  - nous devez
  - (est|sont|a ete|ont ete|sera|seront|etes) (<word> ){0,2}(resilie|retire|annule|cloture|exclu|arrete|ajourne|revoque|retenu)e?s?
  - (resilier|retirer|ajourner|cloturer|mettre un terme a) votre

# Good or neutral news, under which a period to contest is boilerplate.
good_news:
  - accept(e|ee|ees|ons)
  - accord(e|ee|ees|ons)
  - attribuee?s?
  - attribution
  - favorable
  - plaisir
  - heureu(x|se)
  - bienvenue
  - (avez|aurez) droit
  - (etes|est) admise?
  - (est|etes|sont) a jour
  - remplissez les
  - ouverture de (vos )?droits?
  - droits? (est|sont) (ouvert|renouvele|maintenu|prolonge)s?
  - beneficiez d(e|'|u)
  - rien a (faire|payer)
  - aucune demarche
  - (non|pas) imposable
  - (attestation|releve|recapitulatif) (de|des|annuel|fiscale?)
  - avis (d'impot|de situation|de taxes?|d'echeance)
  - accus(e|ons) (de )?reception
  - bien (ete )?(recu|enregistre|pris)e?
  - est (complet|enregistree?|effective)
  - vous (sera|seront) (verse|rembourse|restitue)e?s?
  - en votre faveur
  - vous (recevrez|percevrez) <number>
  - titre d'information
  - conditions (generales|tarifaires)
  - evolu(e|ent|tion)
  - positive
  - verserons
  - vous (est|sont) (due|versee?)s?
  - toucherez
  - (est|a ete|avons) (bien )?prise? en compte
  - inchangee?s?
  - pas modifiee?s?

# The letter says that the reader need not act.
no_action:
  - rien a faire
  - aucune (demarche|action|formalite)<not_before n'a >
  - pas de demarche
  - sans (aucune )?demarche
  - n'appelle (pas de|aucune) reponse
  - titre (purement )?informatif
  - simple information
  - ne (necessite|demande|requiert) (pas de|aucune) (reponse|demarche|action)
  - (pas besoin|inutile) de (nous )?repondre

# The letter asks for something nonetheless.
demand:
  - (vous )?(devez|devrez)
  - (merci de|veuillez|prions de|demandons de|invitons a)<not_before agreer|croire|recevoir|trouver|conserver|noter|votre>
  - convoquee?
  - rendez-vous (est|aura)
  - (doit|doivent) nous
  - (est|sont) (attendue?s?|a (retourner|renvoyer|fournir|transmettre))
  - rendez-vous (du|le)
  - vous presenter

# The sender will pay the reader.
payout:
  - vous (sera|seront) (<long_word> )?<paid_out>
  - (creditee?|viree?|versee?)s? sur votre compte
  - virement sur votre compte
  - en votre faveur
  - vous (vers|rembours|restitu|retroced|recredit)(ons|erons)
  - allons vous (verser|rembourser)
  - (virement|remboursement) a votre profit
  - fera l'objet d'un (virement|remboursement)
  - (montant|total) (pris en charge|rembourse)

# The letter says that nothing is due.
nothing_to_pay:
  - (plus )?rien a (payer|regler)
  - ne (nous )?devez (plus )?rien
  - (releve|recapitulatif) ... pas une facture
  - pas une demande de paiement
  - aucune? (paiement|reglement|somme) (n'est|ne vous est) (due?|(demande|attendu|reclame)e?|requis|necessaire|a)
  - (dette|creance|compte|dossier) (est|etant|a ete) (<long_word> )?soldee?
  - (dette|creance) est (<long_word> )?(annulee|eteinte)
  - ne (payez|reglez) (pas|rien)(?= (l'|cette |votre )amende| pour| pendant| en attendant|\W{0,2}$)

# Anywhere in the letter: the reader has something to pay, so a schedule lists the reader's payments.
debt:
  - dette
  - creance
  - (du|due|dus|dues)<colon>
  - (somme|montant|solde|restant|reste)s? due?s?
  - redevable
  - nous devez
  - impayee?s?
  - arrieres?
  - retard
  - trop-(percu|verse)
  - indus?
  - echeanc(e|es|ier)
  - mensualites?
  - delais? de paiement
  - (echelonn|etal|apur)*
  - <pay_verb>
  - (reglerez|paierez|verserez|reglement)
  - rembours(er|ez|erez)
  - (facture|cotisations?|frais)
  - (saisie|recouvrement|pour paiement|contrainte)
  - chargee? (de|par)

# The title of a letter that certifies, recaps or estimates a figure, so nothing is owed or paid.
statement_title:
  - (attestation|quittance|recapitulatif|estimation|simulation|devis)
  - releve (annuel|de (compte|carriere|frais|livret)|d'epargne)
  - recu (fiscal|de paiement)
  - avis de situation declarative
  - revision (annuelle )?(du|de votre) loyer

# The same, in the body.
certification:
  - donn(e|ons) quittance
  - (certifi|attest)(e|ons) (que|avoir)
  - (cette|simple) (estimation|simulation)
  - (montant|somme|total) (net )?a declarer
