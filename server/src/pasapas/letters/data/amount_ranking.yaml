balance:
  - (reste|restant|net|total|solde|montant|somme)( ttc)? (a (payer|regler|(vous )?rembourser|(vous )?restituer|(vous )?verser|percevoir|votre charge)|due?(?! \w{3}))
  - solde|reste|restez|restante?|redevable|dette|en votre faveur|difference|complement|a votre charge|vous (nous )?devez(?= $)|vous devons|degrevement
total:
  - (?<!sous.)totale?|totalite|globale?|au total|ttc
  - l'ensemble|cumul*|cela fait|ce qui (porte|fait|represente)
sum:
  - somme|montant|s'elev(e|ent)|s'etabli(t|ssent)|devez|trop-percu|indu|soit
current:
  - nouve(au|lle)|desormais|revise|portee? a|^ a(?= $)|rappel
  - ramenee?
component:
  - dont|y compris|outre|bruts?|sous-total|ht|tva|principal|majoration de|frais de (rejet|relance)|journali(er|ere)
  - \d{1,3} \w{3,12} (a|x)(?= $)|unitaire
# An earlier or later figure, given for comparison.
former:
  - deja|ancien(ne)?|initiale?|initialement|precedente?|au lieu de|contre|actuel(le)?|auparavant|etait|etant
  - prochaine?|pour memoire|contestez
  - solde (de votre|du) compte au|solde (anterieur|precedent)
  - pass* de(?= $)|pour rappel|pour un loyer|sur la base
rate_suffix:
  - (par|/|chaque) ?(mois|jour)|mensuels?|chacune?
threat:
  - a defaut|faute de|en cas d(e|')|passe ce|passee cette|sous peine|sinon|pourr(a|ait|ont|aient)|expos(e|ez|eriez)|au-dela
  - apres (cette date|ce delai)|sans (reglement|paiement|reponse|regularisation)|tout retard
  - encour*|tardi(f|ve)
  - a peine de|peut (infliger|atteindre|entrainer|s'ajouter)|serions
not_a_fine_rate:
  - initiale?|initialement|deja|frais|consign*|acompte|recu|verse|n'(avez|a|ayant) pas|non-paiement|impayee?|majoration|(reduction|abattement|diminution|remise) de(?= $)
  - plus (beneficier|payer|droit)
unpaid_suffix:
  - (\w{1,12} ){0,4}(n'(a|ayant) pas|n'est plus|ne s'applique plus|impayee?|non (payee?|reglee?))
reduction:
  - minoree?|diminu*|abattement|reduction|reduite?|ramenee?
unpaid_sum:
  - (reglement|paiement|versement|regularisation)( integral)? (de|des)( (la|cette) somme de)?
breakdown:
  - (€|euros?|eur),? ?(\((?![^)]{0,200}\))|dont|correspondant|comprenant|se decompos*|ainsi (reparti|detaill|compos)*|composee?)\w{0,20}
threat_suffix:
  - ([^ €]{1,15} ){0,4}(s'appliquer?a? (par|a tout|en cas)|est encourue|pourr(a|ait|ont) (vous )?etre (appliqu|factur|reclam|prononc)*|en cas d(e retard|e non|'absence|'oubli)|serai(t|ent))
