removal_order:
  - obligation ... quitter (sans delai )?(le territoire|la france)|oqtf|(obligee?|tenue?) (de|a) quitter (sans delai )?(le territoire|la france)
  - arrete (prefectoral )?(d'expulsion|de transfert|portant (transfert|expulsion|remise))|reconduite a la frontiere|devez quitter (le territoire|la france)
overpayment:
  - trop-(percus?|verses?)|indus?|indument|(percue?|versee?|recue?|payee?|remboursee?|reglee?)s?( ... | )(a tort|en trop|deux fois)
  - (recu|percu) ... (alors que|au lieu de)|n'aviez (pas|plus) droit|droits? ... vous nous devez
refusal:
  - refus(e|ee|ees|es|ons)?|(de|dois|devons) (vous |la |le )?refuser|rejet(?! d(e|u) (votre )?(prelevement|cheque))|(demande|recours|reclamation|requete|candidature) ... rejetee?|rejet(te|er|ons)|defavorable|irrecevable
  - (ne|n') ?(\w{2,10} ){1,3}(pas )?(\w{2,10} ){0,3}(suite favorable|favorablement|faire droit|accorder|attribuer|accordee?|attribuee?|acceptee?|retenue|satisfaite|indemnisee?|beneficier|pretendre)
  - ne remplissez (pas|plus)|n'avez (pas|plus) droit|classee? sans suite|n'ouvre(nt)? pas droit|ne (\w{2,10} ){1,4}(prendre|prise?s?) en charge
sanction:
  - radiation|radiee?|suspension|suspendue?s?|suspend(ons|re)|suppression|supprimee?s?|sanction|(mettons|mis|mettre) fin|cessation d'inscription|cess(era|ons)
  - condamn*|deboute*|injonction de payer|contrainte|saisie-(attribution|administrative|vente)|redressement|proposition de rectification|mise en demeure
  - (prononc|appliqu|inflig|notifi)\w{1,5} ... penalite|penalite (financiere|administrative)|retrait de (votre|points?|\d)|invalidation|ne (vous )?ser(a|ont|ez) plus|fin (de (vos |votre )?(droits?|indemni*)|du versement)
# The debt or the fine is cancelled, or is in the reader's favour.
withdrawal:
  - remise totale|(dette|amende|contravention|indu|avis|forfait) ... (est|a ete) (donc |entierement |totalement )?(annulee?|effacee?|soldee?|classee?)
  - en votre faveur|(allons|va) vous rembourser|(?<!consignation )vous ser(a|ez) (donc )?(remboursee?|restituee?)
automatic_debit:
  - (sera|seront|serez) (donc |alors )?(automatiquement |directement )?(prelevee?|debitee?)s?|preleverons|(prelevee?|debitee?)s? automatiquement
  - (avez (choisi|opte pour)|etes (en|au)|avez adhere au) (le )?prelevement|mode de (paiement|reglement)\W{1,3}prelevement
manual_payment:
  - impayee?s?|rejetee?|mise en demeure|(devez|merci de|veuillez|prions de|demandons de|invitons a) (le |la |nous )?(payer|regler|rembourser|verser|regulariser)
parking_charge:
  - post-stationnement|fps
hypothesis:
  - a defaut|faute d(e|')|en cas d(e|')|en l'absence|sans (reponse|nouvelle|reglement|paiement|regularisation|retour|ces|cette|ce)s?|sous peine|passe ce|passee cette
  - si|sinon|pourr(a|ait|iez|ont|ons|ions|aient)|peu(t|vent) (\w{2,10} )?(entrainer|conduire|donner lieu|etre|faire l'objet)|expos(e|era|erait|ez|eriez|erez)
  - risque*|eviter|entrain(e|era|erait)|susceptible|toute? (absence|retard|fausse|somme|dossier)|eventuel*|serions|serons|passible|vaut|vaudra
negation:
  - (pas|aucune?|ni|sans)( \w{1,10}| d'une?){0,3}|levee de (la|votre)|annul\w{1,5} (de )?(la |votre |l')?
hypothesis_suffix:
  - (\w{2,12} ){0,3}(pourr(a|ait|ont)|en cas d(e|')|si vous|eventuel*|est (levee|annulee|abrogee))
negative_statement:
  - ne (vous )?(peu(t|x|vent)|puis|pouvons|pouvez|permet(tent)?|justifie(z|nt)?|repond(ez)?|releve(z|nt)?|beneficie(z|rez)|percevrez|recevrez)
  - (pas|plus) (\w{2,12} )?(possible|en mesure|eligible|justifiee?|remplies?|reunies?|recevable|remboursables?|due?s?)|regret*|malheureusement|impossib*|insuffisant*|depass(e|ent)|dimin(ue|ution)|reduite?|baisse|interromp*|maint(enons|iens)|dette|nous devez
good_news:
  - accept(e|ee|ons)|accord(e|ee|ons)|attribuee?|favorable|plaisir|avez droit|admise?|a jour|ouverture de (vos )?droits?|rien a (faire|payer)|aucune demarche|non imposable
